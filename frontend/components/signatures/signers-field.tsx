import type { PossibleSigner } from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, useField } from '@/components/form/field';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { SearchBox } from '@/components/ui/input';
import { Heading, Text } from '@/components/ui/text';
import type { Form } from '@/hooks/use-form';
import { useWords } from '@/hooks/use-words';

const SEARCH_FROM = 11;
const MOST_OFFERED = 20;

interface Props {
  form: Form<{ signer_ids: string[]; last_day: string }>;
  people: PossibleSigner[];
  /** The document's unit, if it has one. */
  unitLabel: string | null;
}

export function SignersField({ form, people, unitLabel }: Props) {
  const { t } = useTranslation(['signatures', 'common']);
  const words = useWords();
  const { value, change, problem } = useField({ form, name: 'signer_ids' });
  const [search, setSearch] = useState('');
  const chosen = new Set(people.map(({ id }) => id).filter((id) => value.includes(id)));

  const shortcuts = [
    { label: t('wholeBoard'), group: people.filter(({ roles }) => roles.includes('board')) },
    { label: t('household', { label: unitLabel }), group: people.filter(({ in_unit }) => in_unit) },
  ].filter(({ group }) => group.length > 0);

  const found = people.filter(({ name, unit_labels }) =>
    matchKey(name + unit_labels.join()).includes(matchKey(search)),
  );
  // However large the building, those who are chosen stay in sight.
  const shown = found.filter(({ id }, index) => index < MOST_OFFERED || chosen.has(id));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading>{t('whoSigns')}</Heading>
        <Badge tone={chosen.size > 0 ? 'info' : 'neutral'} label={t('chosen', { count: chosen.size })} />
      </View>
      <Field problem={problem} hint={unitLabel ? t('onlyReaders') : undefined}>
        <View className="flex-row flex-wrap gap-2">
          {shortcuts.map(({ label, group }) => (
            <Button
              key={label}
              small
              variant="outline"
              icon={group.every(({ id }) => chosen.has(id)) ? 'check' : 'plus'}
              label={label}
              onPress={() => change([...new Set([...chosen, ...group.map(({ id }) => id)])])}
            />
          ))}
          {chosen.size > 0 && <Button small variant="ghost" label={t('clear')} onPress={() => change([])} />}
        </View>
      </Field>
      {people.length >= SEARCH_FROM && (
        <SearchBox label={t('searchPeople')} value={search} onChange={setSearch} />
      )}
      <View role="group" aria-label={t('signers')}>
        {shown.map(({ id, name, unit_labels, roles }) => (
          <Checkbox
            key={id}
            label={words.person(name)}
            detail={[...unit_labels, ...roles.map((role) => t(`common:roles.${role}`))].join(' · ')}
            checked={chosen.has(id)}
            onChange={(checked) =>
              change(checked ? [...chosen, id] : [...chosen].filter((other) => other !== id))
            }
          />
        ))}
      </View>
      {found.length === 0 && <Text variant="meta">{t('common:nothingFound')}</Text>}
      {shown.length < found.length && <Text variant="meta">{t('common:searchForMore')}</Text>}
    </Card>
  );
}
