import type { EventSummary } from '@resident/contract/schemas';
import { Row } from '@/components/ui/row';
import { EventTag, tagOf } from './event-tag';
import { useEventWords } from './use-event-words';

interface Props {
  event: EventSummary;
  selected?: boolean;
  onPress(): void;
}

export function EventRow({ event, ...row }: Props) {
  const { start, going } = useEventWords(event);
  const tag = tagOf(event);
  return (
    <Row
      icon="calendar"
      tone={event.cancelled ? 'neutral' : 'info'}
      title={event.title}
      detail={`${start}\n${[event.place, going].filter(Boolean).join(' · ')}`}
      note={tag && <EventTag tag={tag} />}
      {...row}
    />
  );
}
