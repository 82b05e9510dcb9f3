import type { ContactCard } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useContactCards } from '@/api/contact';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useGo } from '@/navigation/use-go';

const ICONS = { administrator: 'briefcase', caretaker: 'tool' } as const;

function StaffCard({ role, people }: ContactCard) {
  const { t } = useTranslation(['contact', 'common']);
  const go = useGo();
  const lines = people
    .map(({ display_name, phone }) =>
      [display_name, phone?.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · '),
    )
    .filter(Boolean);
  return (
    <Card>
      <Row plain icon={ICONS[role]} title={t(`common:roles.${role}`)} detail={t(`helpsWith.${role}`)} />
      {lines.length > 0 && <Text selectable>{lines.join('\n')}</Text>}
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
