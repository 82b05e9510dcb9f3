import type { Closure } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiftClosure, useSlots } from '@/api/resources';
import { Button } from '@/components/ui/button';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { Row } from '@/components/ui/row';
import { Heading } from '@/components/ui/text';
import { useBookingWords } from '@/hooks/use-booking-words';

/** A resource's unfinished closures, each of which staff can lift. */
export function Closures({ resourceId }: { resourceId: string }) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  const closures = useSlots(resourceId).data?.closures ?? [];
  const lift = useLiftClosure();
  const [lifting, setLifting] = useState<Closure>();
  return (
    <>
      {closures.length > 0 && <Heading className="mt-2">{t('closures')}</Heading>}
      {closures.map((closure) => (
        <Row
          key={closure.id}
          icon="tool"
          tone="waiting"
          title={closure.reason}
          detail={words.period(closure)}
          trailing={
            <Button small writes variant="outline" label={t('lift')} onPress={() => setLifting(closure)} />
          }
        />
      ))}
      {lifting && (
        <ConfirmWrite
          icon="unlock"
          title={t('liftTitle')}
          text={t('liftText')}
          confirmLabel={t('lift')}
          write={lift}
          input={lifting.id}
          onClose={() => setLifting(undefined)}
        />
      )}
    </>
  );
}
