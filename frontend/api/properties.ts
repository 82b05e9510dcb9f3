import type { List, NewProperty, Property, PropertyChange, Unit } from '@resident/contract/schemas';
import { useProperty } from '@/lib/property';
import { useRefreshMe } from './me';
import { useRead } from './use-read';
import { useWrite, type Send } from './use-write';

/** For writes that may change the user's own memberships or their labels. */
export function useMembershipWrite<Input, Result>(write: (input: Input, send: Send) => Promise<Result>) {
  const refreshMe = useRefreshMe();
  return useWrite(async (input: Input, send) => {
    const result = await write(input, send);
    await refreshMe();
    return result;
  });
}

export const useCreateProperty = () =>
  useMembershipWrite((input: NewProperty, send) => send<Property>('POST', '/properties', input));

export const usePropertySettings = () => useRead<Property>(useProperty().path);

export function useUpdateProperty() {
  const { path } = useProperty();
  return useMembershipWrite((change: PropertyChange, send) => send<Property>('PATCH', path, change));
}

export const useUnits = () => useRead<List<Unit>>(`${useProperty().path}/units`);

export function useAddUnits() {
  const { path } = useProperty();
  return useWrite((input: { labels: string[] }, send) =>
    send<List<Unit>>('POST', `${path}/units/batch`, input),
  );
}

export const useRenameUnit = (id: string) =>
  useMembershipWrite((input: { label: string }, send) => send<Unit>('PATCH', `/units/${id}`, input));

export const useDeleteUnit = () => useWrite((id: string, send) => send('DELETE', `/units/${id}`));
