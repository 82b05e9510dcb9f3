import { MAX_SUPPLIER } from '@resident/contract/invoices';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSuppliers } from '@/api/invoices';
import { useField, type FieldProps } from '@/components/form/field';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { useDebounced } from '@/hooks/use-debounced';

/** The suggestions keep to one line, so that the fields below hold still while someone types. */
export function SupplierField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('invoices');
  const { value, change } = useField(props);
  const typed: string = value;
  const suggested = useSuppliers(useDebounced(typed.slice(0, MAX_SUPPLIER))).data?.items ?? [];
  return (
    <View className="gap-2">
      <TextField {...props} autoCapitalize="words" autoCorrect={false} autoComplete="off" />
      {suggested.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <View role="group" aria-label={t('suggestions')} className="flex-row gap-2">
            {suggested.map(({ name }) => (
              <Button
                small
                key={name}
                variant="outline"
                icon={name === typed ? 'check' : undefined}
                label={name}
                onPress={() => change(name)}
                className="rounded-3xl"
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
