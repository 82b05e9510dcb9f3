import type { SlotGrid } from '@resident/contract/schemas';
import { MINUTE } from '@resident/contract/time';
import { useMemo } from 'react';
import { shownDays } from '@/lib/slot-grid';
import { useOnline } from '@/store/connection';
import { useNow } from './use-now';

const TRUSTED_MS = 5 * MINUTE;

/** Tells the time by the server's clock, since the device's may be wrong. */
export function useShownGrid(grid: SlotGrid, receivedAt: number) {
  const age = Math.max(0, useNow().getTime() - receivedAt);
  const current = useOnline() && age < TRUSTED_MS;
  const now = Date.parse(grid.now) + age;
  return { now, current, days: useMemo(() => shownDays(grid, now, current), [grid, now, current]) };
}
