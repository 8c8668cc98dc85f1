import { FlashList } from '@shopify/flash-list';
import { space } from '@windoor/presets/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { PagedReading } from '@/data/reads';
import { useRefreshControl } from './refresh-control';
import { Failure, Skeleton } from './states';

interface PagedListProps<Row> {
  query: PagedReading<Row>;
  renderItem: (row: Row) => ReactNode;
  empty: ReactElement;
  /** Stays above the rows while they scroll. */
  header?: ReactNode;
}

export function PagedList<Row extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Row>) {
  const refreshControl = useRefreshControl(query.refetch);
  const failure = query.error && <Failure error={query.error} onRetry={query.refetch} />;
  return (
    <>
      {!!header && <View style={styles.header}>{header}</View>}
      <FlashList
        data={query.rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListEmptyComponent={query.isPending ? <Skeleton /> : (failure ?? empty)}
        ListFooterComponent={query.isLoadingMore ? <ActivityIndicator /> : null}
        onEndReached={query.loadMore}
        refreshControl={refreshControl}
        // New rows arrive at the top, and should be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  row: { paddingBottom: space.sm },
});
