/** Saves each section's first list before it is opened, since the first opening may be in a basement. */
import type { List, Resource } from '@resident/contract/schemas';
import { MINUTE } from '@resident/contract/time';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useProperty, type Place } from '@/lib/property';
import { useOnline } from '@/store/connection';
import { useHome } from './home';
import { pagesOf, readOf, type Params } from './use-read';

/** The screen in view gets the network and the processor first. */
const DELAY_MS = 1_500;
const RENEWED_AFTER_MS = 15 * MINUTE;
const MOST_GRIDS = 8;

async function saveLists(queries: QueryClient, { id, path, can }: Place, signal: AbortSignal): Promise<void> {
  async function renew(queryKey: QueryKey, fetch: () => Promise<unknown>): Promise<void> {
    const age = Date.now() - (queries.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
    if (signal.aborted || age < RENEWED_AFTER_MS) return;
    await fetch();
    // Its screen must still read it afresh.
    await queries.invalidateQueries({ queryKey, exact: true, type: 'inactive', refetchType: 'none' });
  }

  function read(address: string, params?: Params): Promise<void> {
    const options = readOf(id, address, params);
    return renew(options.queryKey, () => queries.fetchQuery(options));
  }

  function pages(list: string, params?: Params): Promise<void> {
    const options = pagesOf(id, `${path}/${list}`, params);
    return renew(options.queryKey, () => queries.fetchInfiniteQuery(options));
  }

  await read(`${path}/resources`);
  await pages('bookings', { status: 'active' });
  const resources = queries.getQueryData(readOf<List<Resource>>(id, `${path}/resources`).queryKey);
  for (const resource of resources?.items.filter(({ active }) => active).slice(0, MOST_GRIDS) ?? [])
    await read(`/resources/${resource.id}/slots`);
  await read(`${path}/contacts`);
  await pages('contact-requests', { box: can('answer_requests') ? 'inbox' : 'sent' });
  await pages('posts');
  await pages('events');
  await read(`${path}/document-folders`);
  for (const scope of ['property', 'mine']) await pages('documents', { scope });
  for (const status of ['open', 'finished']) await pages('signatures', { status });
  if (can('view_invoices'))
    await pages('invoices', { status: can('decide_invoices') ? 'for_me' : 'pending' });
  if (can('view_accounts')) await read('/accounts', { property_id: id });
}

/** Follows Home, which is read at launch, on coming back into view and after each write. */
export function SaveAhead(): null {
  const queries = useQueryClient();
  const place = useProperty();
  const online = useOnline();
  const { dataUpdatedAt } = useHome(place);
  useEffect(() => {
    if (!online || !dataUpdatedAt) return;
    const round = new AbortController();
    // A failure ends the round, and the next one takes up what is missing.
    const timer = setTimeout(() => saveLists(queries, place, round.signal).catch(() => undefined), DELAY_MS);
    return () => {
      clearTimeout(timer);
      round.abort();
    };
  }, [queries, place, online, dataUpdatedAt]);
  return null;
}
