import type { Home } from '@resident/contract/schemas';
import { useQuery } from '@tanstack/react-query';
import { useInView } from '@/lib/in-view';
import type { Place } from '@/lib/property';
import { readOf } from './use-read';

/** Takes its property, since the picker shows what waits in each. */
export const useHome = ({ id, path }: Place) =>
  useQuery({ ...readOf<Home>(id, `${path}/home`), subscribed: useInView() });
