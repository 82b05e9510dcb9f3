import { CONTACT_BOXES, type ContactBox } from '@resident/contract/contact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '@/api/contact';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Segments } from '@/components/ui/segments';
import { Heading } from '@/components/ui/text';
import { useProperty } from '@/lib/property';
import { useSelection } from '@/navigation/use-go';
import { RequestRow } from './request-row';
import { StaffCards } from './staff-cards';

/** Staff start in their inbox. Everyone else has only what they have sent, under the cards to write from. */
export function RequestList() {
  const { t } = useTranslation('contact');
  const { id, select } = useSelection();
  const isStaff = useProperty().can('answer_requests');
  const [chosen, choose] = useState<ContactBox>('inbox');
  const box = isStaff ? chosen : 'sent';
  const boxes = CONTACT_BOXES.map((value) => ({ value, label: t(`boxes.${value}`) }));
  return (
    <List
      query={useRequests(box)}
      header={
        <>
          {isStaff && <Segments label={t('requests')} options={boxes} value={box} onChange={choose} />}
          {box === 'sent' && (
            <>
              <StaffCards />
              <Heading className="mt-2">{t('yourRequests')}</Heading>
            </>
          )}
        </>
      }
      renderItem={(request) => (
        <RequestRow request={request} selected={request.id === id} onPress={() => select(request.id)} />
      )}
      empty={<EmptyState icon="inbox" title={t(`emptyTitle.${box}`)} text={t(`emptyText.${box}`)} />}
    />
  );
}
