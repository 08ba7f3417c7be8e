import { useScrollToTop } from "@react-navigation/native";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { Fragment, type ReactElement, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SPACING } from "@/constants/theme";
import { useRefreshControl } from "@/hooks/social/useRefreshControl";
import { useBottomInset } from "@/hooks/useBottomInset";
import { getUserMessage } from "@/lib/errors";

import { RequestErrorState } from "./RequestErrorState";
import { StaleDataNotice } from "./StaleDataNotice";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  /** The usual height of an item, which sizes the first render. */
  itemHeight: number;
  itemSkeleton: ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

const TALLEST_SCREEN_HEIGHT = 900;

/** A virtualised list of server pages, with pull to refresh and every loading and failure state. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  itemHeight,
  itemSkeleton,
  header,
  emptyState,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const items = query.data ?? [];
  const visibleCount = Math.ceil(TALLEST_SCREEN_HEIGHT / itemHeight);

  async function loadNextPage(): Promise<void> {
    // A refetch that is in flight must finish, or its changes to the loaded pages would be lost.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderEmptyList(): ReactElement {
    if (query.isError) return <RequestErrorState error={query.error} onRetry={onRefresh} />;
    if (query.isSuccess) return emptyState;
    return (
      <View style={styles.stack}>
        {Array.from({ length: visibleCount }, (_, index) => (
          <Fragment key={index}>{itemSkeleton}</Fragment>
        ))}
      </View>
    );
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return itemSkeleton;
    if (!query.isFetchNextPageError) return null;
    return (
      <Notice
        tone="warning"
        title="Older ones didn't load"
        message={getUserMessage(query.error)}
        action={{ label: "Try again", onPress: loadNextPage }}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={visibleCount}
      windowSize={7}
      onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadNextPage : undefined}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.stack}>
          {header}
          {items.length > 0 && (
            <StaleDataNotice
              error={query.isRefetchError ? query.error : null}
              onRetry={onRefresh}
            />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
