import { useTranslation } from 'react-i18next';
import { useUnits } from '@/api/properties';
import { Field } from '@/components/form/field';
import { Pills } from '@/components/ui/pills';
import { Select } from '@/components/ui/select';
import { useProperty } from '@/lib/property';

interface Props {
  value: string | undefined;
  problem?: string;
  onChange(unitId: string): void;
}

const optionsOf = (units: { id: string; label: string }[] = []) =>
  units.map(({ id, label }) => ({ value: id, label }));

function AnyUnit(props: Props & { label: string }) {
  return <Select {...props} options={optionsOf(useUnits().data?.items)} />;
}

/** The administrator picks among all units, and someone with two between their own. Others have no choice. */
export function UnitChoice({ problem, ...choice }: Props) {
  const { t } = useTranslation('bookings');
  const { can, units } = useProperty();
  const label = t('forUnit');
  if (!can('manage_bookings') && units.length < 2) return null;
  return (
    <Field label={label} problem={problem}>
      {can('manage_bookings') ? (
        <AnyUnit label={label} {...choice} />
      ) : (
        <Pills label={label} options={optionsOf(units)} {...choice} />
      )}
    </Field>
  );
}
