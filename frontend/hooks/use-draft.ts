import { useQueryClient } from '@tanstack/react-query';
import { use, useMemo } from 'react';
import { PropertyContext } from '@/lib/property';

/** A value kept on the device with the property's saved lists, so it is wiped when they are. */
export function useDraft<Value>(name: string | undefined) {
  const queries = useQueryClient();
  const propertyId = use(PropertyContext)?.id;
  return useMemo(() => {
    const queryKey = [propertyId, 'draft', name];
    return {
      read: () => queries.getQueryData<Value>(queryKey),
      save: (value: Value) => void (name && queries.setQueryData(queryKey, value)),
      drop: () => queries.removeQueries({ queryKey }),
    };
  }, [queries, propertyId, name]);
}
