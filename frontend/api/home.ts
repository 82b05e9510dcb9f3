import type { Home } from '@resident/contract/schemas';
import { useQuery } from '@tanstack/react-query';
import { useInView } from '@/lib/in-view';
import type { Place } from '@/lib/property';
import { get, keyOf } from './use-read';

/** Takes its property, since the picker shows what waits in each. */
export function useHome({ id, path }: Place) {
  return useQuery({
    queryKey: keyOf(id, `${path}/home`),
    queryFn: ({ signal }) => get<Home>(`${path}/home`, undefined, signal),
    subscribed: useInView(),
  });
}
