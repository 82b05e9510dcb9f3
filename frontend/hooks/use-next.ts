import { useOnline } from '@/store/connection';
import { useNow } from './use-now';

/** Offline, what Home last heard was next may be over. The first of the `saved` that is not then takes its place. */
export function useNext<Item extends { ends_at: string }>(
  next: Item | null,
  saved: Item[],
): Item | undefined {
  const now = useNow().toISOString();
  const online = useOnline();
  if (online || !next) return next ?? undefined;
  return [next, ...saved].find(({ ends_at }) => ends_at > now);
}
