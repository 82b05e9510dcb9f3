import { eventDetail, eventSummary, listOf, newEvent, pageQuery } from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { joinEvent, leaveEvent } from '../services/events/attend-event';
import { cancelEvent } from '../services/events/cancel-event';
import { createEvent } from '../services/events/create-event';
import { listEvents } from '../services/events/list-events';
import { readEvent } from '../services/events/read-event';

const onEvent = { can: 'take_part', in: 'events', response: eventDetail } as const;

export const eventRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/events',
    summary: 'List the events that have not ended, soonest first',
    can: 'take_part',
    in: 'properties',
    query: pageQuery,
    response: listOf(eventSummary),
    handle: (call, { query }) => listEvents(call, query.cursor),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/events',
    summary: 'Create an event',
    can: 'take_part',
    in: 'properties',
    body: newEvent,
    status: 201,
    response: eventDetail,
    handle: (call, { body }) => createEvent(call, body),
  }),
  memberRoute({
    ...onEvent,
    method: 'GET',
    url: '/events/:id',
    summary: 'Read an event with its attendees',
    handle: (call, { id }) => readEvent(call, id),
  }),
  memberRoute({
    ...onEvent,
    method: 'POST',
    url: '/events/:id/join',
    summary: 'Join an event',
    handle: (call, { id }) => joinEvent(call, id),
  }),
  memberRoute({
    ...onEvent,
    method: 'DELETE',
    url: '/events/:id/join',
    summary: 'Leave an event',
    handle: (call, { id }) => leaveEvent(call, id),
  }),
  memberRoute({
    ...onEvent,
    method: 'POST',
    url: '/events/:id/cancel',
    summary: 'Cancel an event, as its creator or staff',
    handle: (call, { id }) => cancelEvent(call, id),
  }),
];
