import type {
  Closure,
  List,
  NewClosure,
  NewResource,
  Resource,
  SlotGrid,
  StaffBooking,
} from '@resident/contract/schemas';
import { Failure } from '@/lib/failure';
import { useProperty } from '@/lib/property';
import { useRead } from './use-read';
import { useWrite } from './use-write';

const REFRESH_MS = 20_000;

export const useResources = () =>
  useRead<List<Resource>>(`${useProperty().path}/resources`, { refetchInterval: 3 * REFRESH_MS });

/** One resource, taken from the list. */
export function useResource(id: string) {
  const { data, error, refetch, isFetching } = useResources();
  const resource = data?.items.find((item) => item.id === id);
  const missing = data && !resource && !isFetching ? new Failure('not_found') : null;
  return { data: resource, error: error ?? missing, refetch };
}

export const useSlots = (resourceId: string) =>
  useRead<SlotGrid>(`/resources/${resourceId}/slots`, { refetchInterval: REFRESH_MS });

export function useResourceBookings(resourceId: string) {
  const { data, error, refetch } = useRead<List<StaffBooking>>(`/resources/${resourceId}/bookings`);
  return { data: data?.items, error, refetch };
}

/** Adds a resource or, given its id, changes one. */
export function useSaveResource(id?: string) {
  const { path } = useProperty();
  return useWrite((input: NewResource, send) =>
    id
      ? send<Resource>('PATCH', `/resources/${id}`, input)
      : send<Resource>('POST', `${path}/resources`, input),
  );
}

export const useCloseResource = (id: string) =>
  useWrite((input: NewClosure, send) => send<Closure>('POST', `/resources/${id}/closures`, input));

export const useLiftClosure = () => useWrite((id: string, send) => send('DELETE', `/closures/${id}`));
