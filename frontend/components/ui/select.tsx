import { matchKey } from '@resident/contract/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { cn } from '@/lib/cn';
import { Button } from './button';
import type { ChoiceProps } from './choices';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { INPUT, SearchBox } from './input';
import { Radios } from './radios';
import { Text } from './text';
import { Touchable } from './touchable';

const SEARCH_FROM = 9;
const MOST_SHOWN = 80;

function Chooser<Value>({ options, onClose, ...choice }: ChoiceProps<Value> & { onClose(): void }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, detail = '' }) =>
    matchKey(label + detail).includes(matchKey(search)),
  );
  return (
    <Dialog title={choice.label} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchBox label={t('search')} value={search} onChange={setSearch} />}
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" className="max-h-80">
        {found.length > 0 && <Radios {...choice} options={found.slice(0, MOST_SHOWN)} />}
      </ScrollView>
      {found.length === 0 && <Text variant="meta">{t('nothingFound')}</Text>}
      {found.length > MOST_SHOWN && <Text variant="meta">{t('searchForMore')}</Text>}
      <Button variant="outline" label={t('close')} onPress={onClose} />
    </Dialog>
  );
}

/** One of many, chosen in a dialog that can be searched. */
export function Select<Value>({ className, onChange, ...choice }: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const shown = chosen?.label ?? t('choose');
  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={cn(INPUT, 'flex-row items-center gap-2', className)}
      >
        <Text className={cn('flex-1', !chosen && 'text-soft')}>{shown}</Text>
        <Icon name="chevron-down" color="soft" />
      </Touchable>
      {open && (
        <Chooser
          {...choice}
          onClose={() => setOpen(false)}
          onChange={(value) => {
            setOpen(false);
            onChange(value);
          }}
        />
      )}
    </>
  );
}
