import {
  closure,
  listOf,
  newClosure,
  newResource,
  resource,
  resourceChange,
  slotGrid,
  slotsQuery,
  staffBooking,
} from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { wholeList } from '../core/paging';
import { listResourceBookings } from '../services/bookings/find-bookings';
import { readGrid } from '../services/bookings/read-grid';
import { closeResource, reopenResource } from '../services/resources/close-resource';
import { listResources } from '../services/resources/find-resources';
import { addResource, updateResource } from '../services/resources/save-resource';

export const resourceRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/resources',
    summary: 'List what can be booked',
    can: 'take_part',
    in: 'properties',
    response: listOf(resource),
    handle: async (call) => wholeList(await listResources(call)),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/resources',
    summary: 'Add a resource',
    can: 'manage_bookings',
    in: 'properties',
    body: newResource,
    status: 201,
    response: resource,
    handle: (call, { body }) => addResource(call, body),
  }),
  memberRoute({
    method: 'PATCH',
    url: '/resources/:id',
    summary: 'Change a resource, or switch it off',
    can: 'manage_bookings',
    in: 'resources',
    body: resourceChange,
    response: resource,
    handle: (call, { id, body }) => updateResource(call, id, body),
  }),
  memberRoute({
    method: 'GET',
    url: '/resources/:id/slots',
    summary: 'The slots of the coming 30 days',
    can: 'take_part',
    in: 'resources',
    query: slotsQuery,
    response: slotGrid,
    handle: (call, { id, query }) => readGrid(call, id, query.from),
  }),
  memberRoute({
    method: 'GET',
    url: '/resources/:id/bookings',
    summary: 'Who has booked a resource',
    can: 'oversee_bookings',
    in: 'resources',
    response: listOf(staffBooking),
    handle: async (call, { id }) => wholeList(await listResourceBookings(call, id)),
  }),
  memberRoute({
    method: 'POST',
    url: '/resources/:id/closures',
    summary: 'Close a resource for a period, cancelling the bookings in it',
    can: 'oversee_bookings',
    in: 'resources',
    body: newClosure,
    status: 201,
    response: closure,
    handle: (call, { id, body }) => closeResource(call, id, body),
  }),
  memberRoute({
    method: 'DELETE',
    url: '/closures/:id',
    summary: 'Lift a closure',
    can: 'oversee_bookings',
    in: 'closures',
    handle: (call, { id }) => reopenResource(call, id),
  }),
];
