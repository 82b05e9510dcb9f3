import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '@/api/me';
import { CheckboxField } from '@/components/form/choice-field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Screen } from '@/components/ui/screen';
import { useForm } from '@/hooks/use-form';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

export function ProfileScreen() {
  const { t } = useTranslation(['more', 'common']);
  const { email, display_name, phone, notifications } = useProperty().user;
  const go = useGo();
  const form = useForm({
    initial: { display_name, phone: phone ?? '', notifications },
    schema: (schemas) => schemas.profileChange,
    write: useUpdateProfile(),
    onDone() {
      toast(t('common:saved'));
      go.back();
    },
  });
  return (
    <Screen title={t('profile')} subtitle={email}>
      <Body className="gap-4">
        <TextField
          form={form}
          name="display_name"
          label={t('name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="phone"
          label={t('phone')}
          hint={t('phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
        <CheckboxField
          form={form}
          name="notifications"
          label={t('notifications')}
          hint={t('notificationsHint')}
        />
      </Body>
      <SubmitBar form={form} label={t('common:save')} />
    </Screen>
  );
}
