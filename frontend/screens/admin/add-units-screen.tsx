import { matchKey, readLabels } from '@resident/contract/text';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddUnits, useUnits } from '@/api/properties';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useForm } from '@/hooks/use-form';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

const MOST_PREVIEWED = 30;

export function AddUnitsScreen() {
  const { t } = useTranslation('admin');
  const go = useGo();
  const form = useForm({
    initial: { labels: '' },
    toInput: ({ labels }) => ({ labels: readLabels(labels) }),
    schema: (schemas) => schemas.unitBatch,
    write: useAddUnits(),
    draft: 'units',
    onDone({ items }) {
      toast(t('unitsAdded', { count: items.length }));
      go.back();
    },
  });

  const existing = new Set(useUnits().data?.items.map(({ label }) => matchKey(label)));
  const typed = readLabels(useWatch({ control: form.fields.control, name: 'labels' }));
  const added = typed.filter((label) => !existing.has(matchKey(label)));
  const labels = added.slice(0, MOST_PREVIEWED).join(' · ') + (added.length > MOST_PREVIEWED ? ' …' : '');

  return (
    <Screen title={t('addUnits')}>
      <Body>
        <TextField
          form={form}
          name="labels"
          label={t('unitLabels')}
          hint={t('unitLabelsHint')}
          multiline
          numberOfLines={10}
          autoCorrect={false}
        />
        {typed.length > 0 && (
          <Notice text={added.length > 0 ? t('willAdd', { count: added.length, labels }) : t('allExist')} />
        )}
      </Body>
      <SubmitBar form={form} label={t('addUnits')} />
    </Screen>
  );
}
