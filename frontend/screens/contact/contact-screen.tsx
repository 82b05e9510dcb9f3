import { useTranslation } from 'react-i18next';
import { RequestList } from '@/components/contact/request-list';
import { ThreadView } from '@/components/contact/thread-view';
import { ListDetail } from '@/components/ui/list-detail';
import { Screen } from '@/components/ui/screen';
import { useSelection } from '@/navigation/use-go';

export function ContactScreen() {
  const { t } = useTranslation(['contact', 'common']);
  const { id, alone } = useSelection();
  return (
    <Screen title={t(alone ? 'request' : 'common:sections.contact')}>
      <ListDetail
        list={<RequestList />}
        detail={id && <ThreadView key={id} id={id} />}
        hint={{ icon: 'mail', text: t('pick') }}
      />
    </Screen>
  );
}
