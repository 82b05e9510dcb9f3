import type { Property } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { usePropertySettings, useUpdateProperty } from '@/api/properties';
import { ChoiceField } from '@/components/form/choice-field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useForm } from '@/hooks/use-form';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

const APPROVALS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

function SettingsForm({ name, type, approvals_required }: Property) {
  const { t } = useTranslation(['admin', 'common']);
  const go = useGo();
  const form = useForm({
    initial: { name, approvals_required },
    schema: (schemas) => schemas.propertyChange,
    write: useUpdateProperty(),
    onDone() {
      toast(t('common:saved'));
      go.back();
    },
  });
  return (
    <>
      <Body className="gap-4">
        <TextField form={form} name="name" label={t('propertyName')} />
        {useProperty().can('view_invoices') && (
          <ChoiceField
            form={form}
            name="approvals_required"
            label={t('approvals')}
            hint={t('approvalsHint')}
            options={APPROVALS}
          />
        )}
        <Row icon="home" title={t(`types.${type}`)} detail={t('typeFixed')} />
        <Row icon="plus" title={t('newProperty')} onPress={go.toNewProperty} />
      </Body>
      <SubmitBar form={form} label={t('common:save')} />
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('admin');
  const query = usePropertySettings();
  const { data } = query;
  return (
    <Screen title={t('settings')}>
      {data ? (
        // A saved copy may be out of date, and saving it would undo another administrator's change.
        <SettingsForm key={`${data.approvals_required} ${data.name}`} {...data} />
      ) : (
        <NotLoadedBody query={query} />
      )}
    </Screen>
  );
}
