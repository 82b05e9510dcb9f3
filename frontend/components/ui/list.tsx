import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { COLUMN } from './body';
import { NotLoaded, Spinner, type Loadable } from './loaded';
import { useRefreshControl } from './use-refresh';

interface Props<Item> {
  /** From `usePages`, or any loadable array. */
  query: Loadable<readonly Item[]> & { loadMore?(): void; isLoadingMore?: boolean };
  /** Rows are recycled, so they keep no state of their own. */
  renderItem(item: Item, index: number): ReactNode;
  /** Scrolls with the rows, and shows while they load. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

const column = (children: ReactNode) => <View className={cn(COLUMN, 'gap-3 pb-2.5')}>{children}</View>;

/** Takes `Body`'s place for a list of any length, with its loading, error and empty states. */
export function List<Item extends { id: string | number }>({
  query,
  renderItem,
  header,
  footer,
  empty,
}: Props<Item>) {
  return (
    <View className="flex-1">
      <FlashList
        data={query.data ?? []}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item, index }) => column(renderItem(item, index))}
        ListHeaderComponent={header ? column(header) : null}
        ListEmptyComponent={column(query.data ? empty : <NotLoaded query={query} />)}
        ListFooterComponent={query.isLoadingMore ? <Spinner /> : footer ? column(footer) : null}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        // Otherwise a new first row would arrive above the fold.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16 }}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl()}
        tabIndex={0}
      />
    </View>
  );
}
