import { dateOf } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { Select } from '@/components/ui/select';
import { useNow } from '@/hooks/use-now';
import { useProperty } from '@/lib/property';

/** The administrator can begin any of these: next year, this one, and the five before. */
const NEW_YEARS = [1, 0, -1, -2, -3, -4, -5];

interface Props {
  year: number;
  /** Those that have accounts. */
  years: number[];
  onChange(year: number): void;
}

export function YearPicker({ year, years, onChange }: Props) {
  const { t } = useTranslation('accounts');
  const present = parseInt(dateOf(useNow()), 10);
  const fresh = useProperty().can('edit_accounts') ? NEW_YEARS.map((ahead) => present + ahead) : [];
  const options = [...new Set([year, ...years, ...fresh])]
    .sort((a, b) => b - a)
    .map((value) => ({ value, label: String(value) }));
  return (
    <Field label={t('year')}>
      <Select label={t('year')} options={options} value={year} onChange={onChange} />
    </Field>
  );
}
