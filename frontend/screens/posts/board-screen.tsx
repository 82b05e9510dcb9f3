import { useTranslation } from 'react-i18next';
import { PostList } from '@/components/posts/post-list';
import { PostView } from '@/components/posts/post-view';
import { ListDetail } from '@/components/ui/list-detail';
import { Screen } from '@/components/ui/screen';
import { useSelection } from '@/navigation/use-go';

export function BoardScreen() {
  const { t } = useTranslation('posts');
  const { id, alone } = useSelection();
  return (
    <Screen title={t(alone ? 'post' : 'board')}>
      <ListDetail
        list={<PostList />}
        detail={id && <PostView key={id} id={id} />}
        hint={{ icon: 'message-square', text: t('pick') }}
      />
    </Screen>
  );
}
