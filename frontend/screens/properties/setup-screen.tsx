import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { PROPERTY_TYPES } from '@resident/contract/roles';
import { useTranslation } from 'react-i18next';
import { useCreateProperty } from '@/api/properties';
import { ChoiceField } from '@/components/form/choice-field';
import { Submit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Porch } from '@/components/ui/porch';
import { useForm } from '@/hooks/use-form';
import { hasCode } from '@/lib/failure';
import type { RootScreens } from '@/navigation/linking';

export function SetupScreen({ navigation, route }: NativeStackScreenProps<RootScreens, 'Setup'>) {
  const { t } = useTranslation(['admin', 'common']);
  const form = useForm({
    initial: { name: '', type: '', setup_key: route.params?.key },
    schema: (schemas) => schemas.newProperty,
    write: useCreateProperty(),
    onDone: ({ id }) => navigation.reset({ routes: [{ name: 'Property', params: { propertyId: id } }] }),
  });
  const types = PROPERTY_TYPES.map((value) => ({
    value,
    label: t(`types.${value}`),
    detail: t(`typeDetails.${value}`),
  }));
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Properties'));

  return (
    <Porch title={t('setupTitle')} text={t('setupText')}>
      <Card className="gap-4 p-5">
        <TextField form={form} name="name" label={t('propertyName')} hint={t('propertyNameHint')} />
        <ChoiceField
          form={form}
          name="type"
          as="radios"
          label={t('type')}
          hint={t('typeFixed')}
          options={types}
        />
        {hasCode(form.error, 'forbidden') && <Notice tone="waiting" text={t('setupKeyDead')} />}
        <Submit form={form} label={t('createProperty')} />
      </Card>
      <Button variant="ghost" label={t('common:back')} onPress={leave} />
    </Porch>
  );
}
