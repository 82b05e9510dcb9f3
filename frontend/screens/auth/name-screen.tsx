import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/auth';
import { useUpdateProfile } from '@/api/me';
import { Submit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Porch } from '@/components/ui/porch';
import { useForm } from '@/hooks/use-form';

export function NameScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({ initial: { display_name: '' }, write: useUpdateProfile() });
  return (
    <Porch title={t('nameTitle')} text={t('nameText')}>
      <Card className="gap-4 p-5">
        <TextField
          form={form}
          name="display_name"
          label={t('name')}
          submits
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
        />
        <Submit form={form} label={t('continue')} />
      </Card>
      <Button variant="ghost" label={t('common:signOut')} onPress={signOut} />
    </Porch>
  );
}
