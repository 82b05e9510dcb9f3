import { capitalise } from '@resident/contract/format';
import type { EventSummary } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';

export function useEventWords({ starts_at, ends_at, capacity, attendee_count: count }: EventSummary) {
  const { t } = useTranslation('events');
  const words = useWords();
  const thisYear = dateOf(useNow()).slice(0, 4) === dateOf(starts_at).slice(0, 4);
  return {
    start: capitalise(words.moment(starts_at, thisYear ? 'weekdayShort' : 'long')),
    span: capitalise(words.span(starts_at, ends_at, thisYear ? 'weekday' : 'full')),
    going: capacity === null ? t('going', { count }) : t('goingOf', { count, capacity }),
  };
}
