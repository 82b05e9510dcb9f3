import type { EventSummary } from '@resident/contract/schemas';
import { useEvent } from '@/api/events';
import { useSavedRows } from '@/api/use-read';
import { Body } from '@/components/ui/body';
import { Loaded } from '@/components/ui/loaded';
import { isTransient } from '@/lib/failure';
import { AttendBar } from './attend-bar';
import { Attendees } from './attendees';
import { CancelEvent } from './cancel-event';
import { EventFacts } from './event-facts';

export function EventView({ id }: { id: string }) {
  const query = useEvent(id);
  const listed = useSavedRows<EventSummary>('events').find((event) => event.id === id);
  if (listed && !query.data && (!query.error || isTransient(query.error))) {
    return (
      <Body>
        <EventFacts event={listed} />
      </Body>
    );
  }
  return (
    <>
      <Body>
        <Loaded query={query}>
          {(event) => (
            <>
              <EventFacts event={event} />
              <Attendees event={event} />
              <CancelEvent event={event} />
            </>
          )}
        </Loaded>
      </Body>
      {query.data && <AttendBar event={query.data} />}
    </>
  );
}
