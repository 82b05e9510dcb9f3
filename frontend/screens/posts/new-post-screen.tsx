import { MAX_POST_IMAGE_EDGE, MAX_POST_IMAGES } from '@resident/contract/posts';
import { useTranslation } from 'react-i18next';
import { useCreatePost } from '@/api/posts';
import { PhotosField } from '@/components/files/file-field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Screen } from '@/components/ui/screen';
import { useForm } from '@/hooks/use-form';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

export function NewPostScreen() {
  const { t } = useTranslation('posts');
  const go = useGo();
  const form = useForm({
    initial: { title: '', body: '', image_paths: [] as string[] },
    schema: (schemas) => schemas.newPost,
    write: useCreatePost(),
    draft: 'new-post',
    onDone() {
      toast(t('published'));
      go.to('Board');
    },
  });
  return (
    <Screen title={t('newPost')}>
      <Body className="gap-4">
        <TextField form={form} name="title" label={t('title')} />
        <TextField form={form} name="body" label={t('body')} hint={t('audience')} multiline />
        <PhotosField
          form={form}
          name="image_paths"
          label={t('images')}
          most={MAX_POST_IMAGES}
          longestEdge={MAX_POST_IMAGE_EDGE}
        />
      </Body>
      <SubmitBar form={form} label={t('publish')} />
    </Screen>
  );
}
