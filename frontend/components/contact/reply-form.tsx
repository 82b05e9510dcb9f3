import { useTranslation } from 'react-i18next';
import { useReply } from '@/api/contact';
import { Submit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Notice } from '@/components/ui/notice';
import { useForm, type Form } from '@/hooks/use-form';
import { MessagePhoto } from './message-photo';
import { EMPTY_MESSAGE, withOptionalPhoto } from './message-values';

export function ReplyForm({ id, closed }: { id: string; closed: boolean }) {
  const { t } = useTranslation('contact');
  const form: Form<typeof EMPTY_MESSAGE> = useForm({
    initial: EMPTY_MESSAGE,
    toInput: withOptionalPhoto,
    schema: (schemas) => schemas.newContactMessage,
    write: useReply(id),
    draft: `reply-${id}`,
    onDone: () => form.fields.reset(EMPTY_MESSAGE),
  });
  const text = <TextField form={form} name="body" label={t('yourReply')} multiline readOnly={closed} />;

  // A reply that was being written when the request was closed stays, to be copied into a new one.
  if (closed) {
    return (
      <>
        <Notice tone="neutral" text={t('isClosed')} />
        {form.fields.getValues('body') !== '' && text}
      </>
    );
  }
  return (
    <>
      {text}
      <MessagePhoto form={form} />
      <Submit form={form} icon="send" label={t('sendReply')} />
    </>
  );
}
