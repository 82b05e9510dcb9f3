import type { ContactCard } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useContactCards } from '@/api/contact';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useGo } from '@/navigation/use-go';

const ICONS = { administrator: 'briefcase', caretaker: 'tool' } as const;

function Person({ display_name: name, phone }: ContactCard['people'][number]) {
  const { t } = useTranslation('contact');
  if (!name && !phone) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text selectable className="max-w-full">
        {name}
      </Text>
      {phone ? (
        <Button
          small
          role="link"
          variant="ghost"
          icon="phone"
          label={phone}
          aria-label={t('call', { name, phone })}
          className="px-0"
          // A tablet may have no app to call with.
          onPress={() => void Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() => undefined)}
        />
      ) : null}
    </View>
  );
}

function StaffCard({ role, people }: ContactCard) {
  const { t } = useTranslation(['contact', 'common']);
  const go = useGo();
  return (
    <Card>
      <Row plain icon={ICONS[role]} title={t(`common:roles.${role}`)} detail={t(`helpsWith.${role}`)} />
      {people.map((person) => (
        <Person key={person.id} {...person} />
      ))}
      {people.length === 0 && <Text variant="meta">{t('vacant')}</Text>}
      <Button
        small
        writes
        variant="outline"
        icon="edit-3"
        label={t('write')}
        aria-label={t(`writeTo.${role}`)}
        onPress={() => go.to('NewContactRequest', { to: role })}
      />
    </Card>
  );
}

export function StaffCards() {
  return (
    <Loaded query={useContactCards()}>
      {({ items }) => items.map((card) => <StaffCard key={card.role} {...card} />)}
    </Loaded>
  );
}
