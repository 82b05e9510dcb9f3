import { useTranslation } from 'react-i18next';
import { useAddComment } from '@/api/posts';
import { Submit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { useForm, type Form } from '@/hooks/use-form';

const EMPTY = { body: '' };

export function CommentForm({ postId }: { postId: string }) {
  const { t } = useTranslation('posts');
  const form: Form<typeof EMPTY> = useForm({
    initial: EMPTY,
    schema: (schemas) => schemas.newPostComment,
    write: useAddComment(postId),
    draft: `comment-${postId}`,
    onDone: () => form.fields.reset(EMPTY),
  });
  return (
    <>
      <TextField form={form} name="body" label={t('yourComment')} multiline />
      <Submit form={form} icon="send" label={t('sendComment')} />
    </>
  );
}
