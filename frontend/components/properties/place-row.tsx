import { useTranslation } from 'react-i18next';
import { useHome } from '@/api/home';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useWords } from '@/hooks/use-words';
import type { Place } from '@/lib/property';

export function PlaceRow({ place, onPress }: { place: Place; onPress(): void }) {
  const { t } = useTranslation();
  const { data } = useHome(place);
  const count = (data?.unsigned_documents ?? 0) + (data?.invoices_for_me ?? 0);
  const waiting = count > 0 && <Badge tone="waiting" icon="clock" label={t('waiting', { count })} />;
  return (
    <Row
      icon="home"
      title={place.name}
      detail={useWords().standing(place)}
      note={waiting}
      onPress={onPress}
    />
  );
}
