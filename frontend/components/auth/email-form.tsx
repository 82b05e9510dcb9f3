import { useTranslation } from 'react-i18next';
import { useSendCode } from '@/api/auth';
import { Submit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Card } from '@/components/ui/card';
import { useForm } from '@/hooks/use-form';

export function EmailForm({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { t } = useTranslation('auth');
  const form = useForm({ initial: { email }, write: useSendCode(), onDone: onSent });
  return (
    <Card className="gap-4 p-5">
      <TextField
        form={form}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        submits
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Submit form={form} label={t('signIn')} writes={false} />
    </Card>
  );
}
