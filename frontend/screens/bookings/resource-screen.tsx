import type { StaffBooking } from '@resident/contract/schemas';
import { isOnGrid, periodOf } from '@resident/contract/slots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResource, useResourceBookings } from '@/api/resources';
import { ResourceRules } from '@/components/bookings/resource-rules';
import { RevokeDialog } from '@/components/bookings/revoke-dialog';
import { Closures } from '@/components/resources/closures';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Actions } from '@/components/ui/dialog';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useProperty } from '@/lib/property';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';

/** For staff: a resource's rules and closures, and who has booked it. */
export function ResourceScreen() {
  const { t } = useTranslation('bookings');
  const { id } = useParams<'Resource'>();
  const manages = useProperty().can('manage_bookings');
  const words = useBookingWords();
  const go = useGo();
  const resource = useResource(id).data;
  const [revoking, setRevoking] = useState<StaffBooking>();

  const header = resource && (
    <>
      {!resource.active && <Notice tone="neutral" text={t('switchedOff')} />}
      <Card>
        <ResourceRules resource={resource} />
        <Actions>
          {manages && resource.active && (
            <Button
              small
              variant="outline"
              icon="plus"
              label={t('bookForUnit')}
              onPress={() => go.to('Bookings', { resource: id })}
              className="grow"
            />
          )}
          <Button
            small
            variant="outline"
            icon="tool"
            label={t('closeForPeriod')}
            onPress={() => go.to('CloseResource', { id })}
            className="grow"
          />
        </Actions>
      </Card>
      <Closures resourceId={id} />
      <Heading className="mt-2">{t('whoHasBooked')}</Heading>
    </>
  );

  return (
    <Screen
      title={resource?.name ?? t('resources')}
      actions={
        manages && (
          <Button
            small
            variant="outline"
            icon="edit-2"
            label={t('edit')}
            onPress={() => go.to('EditResource', { id })}
          />
        )
      }
    >
      <List
        query={useResourceBookings(id)}
        header={header}
        empty={<Text variant="meta">{t('nobodyHasBooked')}</Text>}
        renderItem={(booking) => (
          <Row
            title={words.holder(booking)}
            detail={words.period(booking)}
            note={
              resource &&
              !isOnGrid(resource, periodOf(booking)) && (
                <Badge tone="waiting" icon="alert-triangle" label={t('offGridMark')} />
              )
            }
            trailing={
              manages && (
                <Button
                  small
                  writes
                  variant="danger"
                  label={t('cancel')}
                  onPress={() => setRevoking(booking)}
                />
              )
            }
          />
        )}
      />
      {revoking && <RevokeDialog booking={revoking} onClose={() => setRevoking(undefined)} />}
    </Screen>
  );
}
