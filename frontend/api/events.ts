import type { EventDetail, EventSummary, NewEvent } from '@resident/contract/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { useProperty } from '@/lib/property';
import { keyOf, usePages, useRead } from './use-read';
import { useWrite, type Send } from './use-write';

export const useEvents = () => usePages<EventSummary>(`${useProperty().path}/events`);

export const useEvent = (id: string) => useRead<EventDetail>(`/events/${id}`);

/** Each write answers with the event, which is shown at once. */
function useEventWrite<Input = void>(write: (input: Input, send: Send) => Promise<EventDetail>) {
  const queries = useQueryClient();
  return useWrite(async (input: Input, send) => {
    const event = await write(input, send);
    queries.setQueryData(keyOf(event.property_id, `/events/${event.id}`), event);
    return event;
  });
}

export function useCreateEvent() {
  const { path } = useProperty();
  return useEventWrite((input: NewEvent, send) => send('POST', `${path}/events`, input));
}

export const useAttend = (id: string) =>
  useEventWrite((joining: boolean, send) => send(joining ? 'POST' : 'DELETE', `/events/${id}/join`));

export const useCancelEvent = (id: string) =>
  useEventWrite((_, send) => send('POST', `/events/${id}/cancel`));
