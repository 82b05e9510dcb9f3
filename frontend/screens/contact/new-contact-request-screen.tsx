import { CONTACT_CATEGORIES } from '@resident/contract/contact';
import { useTranslation } from 'react-i18next';
import { useOpenRequest } from '@/api/contact';
import { MessagePhoto } from '@/components/contact/message-photo';
import { EMPTY_MESSAGE, withOptionalPhoto } from '@/components/contact/message-values';
import { ChoiceField } from '@/components/form/choice-field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Screen } from '@/components/ui/screen';
import { useForm } from '@/hooks/use-form';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

export function NewContactRequestScreen() {
  const { t } = useTranslation('contact');
  const go = useGo();
  const to_role = useParams<'NewContactRequest'>().to === 'caretaker' ? 'caretaker' : 'administrator';
  const form = useForm({
    initial: { subject: '', category: '', ...EMPTY_MESSAGE },
    toInput: (values) => ({ ...withOptionalPhoto(values), to_role }),
    schema: (schemas) => schemas.newContactRequest,
    write: useOpenRequest(),
    draft: `request-${to_role}`,
    onDone({ id }) {
      toast(t('sent'));
      go.replace('Contact', { id });
    },
  });
  const categories = CONTACT_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return (
    <Screen title={t(`writeTo.${to_role}`)}>
      <Body className="gap-4">
        <TextField form={form} name="subject" label={t('subject')} />
        <ChoiceField form={form} name="category" label={t('category')} options={categories} />
        <TextField form={form} name="body" label={t('message')} hint={t(`readers.${to_role}`)} multiline />
        <MessagePhoto form={form} />
      </Body>
      <SubmitBar form={form} icon="send" label={t('send')} />
    </Screen>
  );
}
