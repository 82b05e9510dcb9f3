import { useEvent } from '@/api/events';
import { Body } from '@/components/ui/body';
import { Loaded } from '@/components/ui/loaded';
import { AttendBar } from './attend-bar';
import { Attendees } from './attendees';
import { CancelEvent } from './cancel-event';
import { EventFacts } from './event-facts';

export function EventView({ id }: { id: string }) {
  const query = useEvent(id);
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
