import { useTranslation } from 'react-i18next';
import { useSendCode, useSignIn } from '@/api/auth';
import { Submit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureNotice, Notice } from '@/components/ui/notice';
import { useForm } from '@/hooks/use-form';

export function CodeForm({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useTranslation('auth');
  const form = useForm({ initial: { code: '' }, write: useSignIn(email) });
  const resend = useSendCode();
  return (
    <>
      <Card className="gap-4 p-5">
        <TextField
          form={form}
          name="code"
          label={t('code')}
          hint={t('codeHint')}
          submits
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <Submit form={form} label={t('continue')} writes={false} />
      </Card>
      {resend.isSuccess && <Notice tone="good" text={t('codeResent')} />}
      <FailureNotice error={resend.error} />
      <Button
        variant="outline"
        label={t('resendCode')}
        busy={resend.isPending}
        onPress={() => resend.mutate({ email })}
      />
      <Button variant="ghost" label={t('otherEmail')} onPress={onBack} />
    </>
  );
}
