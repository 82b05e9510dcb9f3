import type { List } from '@resident/contract/schemas';
import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useInView } from '@/lib/in-view';
import { useProperty } from '@/lib/property';
import { client } from './client';

export type Params = Record<string, string | number | boolean | undefined>;

interface ReadOptions {
  params?: Params;
  enabled?: boolean;
  refetchInterval?: number;
  /** For what changes as someone types: the last answer stays until the next, and none is saved. */
  search?: boolean;
}

/** Keys start with the property, which is how its data is refreshed after a write and dropped on removal. */
export const keyOf = (propertyId: string, path: string, params: Params = {}) =>
  [propertyId, path, params] as const;

export const get = async <Data>(path: string, params?: Params, signal?: AbortSignal): Promise<Data> =>
  (await client.get<Data>(path, { params, signal })).data;

export const readOf = <Data>(propertyId: string, path: string, params?: Params) =>
  queryOptions({
    queryKey: keyOf(propertyId, path, params),
    queryFn: ({ signal }) => get<Data>(path, params, signal),
  });

export const pagesOf = <Item, Extra = unknown>(propertyId: string, path: string, params?: Params) =>
  infiniteQueryOptions({
    queryKey: [...keyOf(propertyId, path, params), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      get<List<Item> & Extra>(path, { ...params, cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (last) => last.next_cursor,
  });

/** Only the screen in view listens, so coming back to a screen reads its data again. */
function useSharedOptions({ enabled, refetchInterval, search }: ReadOptions) {
  return {
    enabled,
    refetchInterval,
    subscribed: useInView(),
    ...(search && { placeholderData: keepPreviousData, gcTime: 60_000, meta: { unsaved: true } }),
  };
}

/** Reads from the open property. The answer is saved on the device for offline use. */
export function useRead<Data>(path: string, options: ReadOptions = {}) {
  return useQuery({ ...readOf<Data>(useProperty().id, path, options.params), ...useSharedOptions(options) });
}

/** As `useRead`, for a list that comes in pages. `data` is the rows so far, and `first` the whole first page. */
export function usePages<Item, Extra = unknown>(path: string, options: ReadOptions = {}) {
  const query = useInfiniteQuery({
    ...pagesOf<Item, Extra>(useProperty().id, path, options.params),
    ...useSharedOptions(options),
  });
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    first: data?.pages[0],
    error,
    refetch,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}

/** The rows of one of the property's lists that the device holds. Asks the server nothing. */
export function useSavedRows<Item>(list: string, params?: Params): Item[] {
  const { id, path } = useProperty();
  const saved = useQueryClient().getQueryData(pagesOf<Item>(id, `${path}/${list}`, params).queryKey);
  return saved?.pages.flatMap((page) => page.items) ?? [];
}
