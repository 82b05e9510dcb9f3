import { useTranslation } from 'react-i18next';
import { useChooseServer } from '@/api/auth';
import { Submit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Card } from '@/components/ui/card';
import { useForm } from '@/hooks/use-form';
import { readServerAddress } from '@/lib/server-address';

/** Each association runs its own server, so a build that names none asks once. */
export function ServerForm({ address = '', onDone }: { address?: string; onDone(): void }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    initial: { address },
    read: { address: readServerAddress },
    write: useChooseServer(),
    onDone,
  });
  return (
    <Card className="gap-4 p-5">
      <TextField
        form={form}
        name="address"
        label={t('server')}
        hint={t('serverHint')}
        submits
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Submit form={form} label={t('continue')} writes={false} />
    </Card>
  );
}
