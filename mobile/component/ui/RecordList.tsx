import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useIsFirstSync } from '../../store/hooks';
import { EmptyState } from './feedback/EmptyState';
import { ErrorState } from './feedback/ErrorState';
import type { Query } from './feedback/Loaded';
import { Skeleton } from './feedback/Skeleton';
import { useRefresh } from './useRefresh';

// The bottom leaves room for the floating add button.
const CONTENT = { flexGrow: 1, gap: 12, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 96 };

interface Props<Item> {
  /** The result of an infinite query's hook. */
  query: Query<{ pages: Item[][] }> & { hasNextPage: boolean; fetchNextPage(): unknown };
  row(item: Item): ReactElement;
  /** Shown when there are no records at all. */
  empty: ReactElement;
  isFiltered?: boolean;
}

/** A paged list with its skeleton, empty state, error state and pull to refresh. */
export function RecordList<Item extends { id: string }>({
  query,
  row,
  empty,
  isFiltered = false,
}: Props<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefresh();
  const isFirstSync = useIsFirstSync();
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);

  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!items || (items.length === 0 && isFirstSync)) return <Skeleton />;
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => row(item)}
      ListEmptyComponent={
        isFiltered ? (
          <EmptyState
            icon="magnify"
            title={t('common.noMatches')}
            hint={t('common.noMatchesHint')}
          />
        ) : (
          empty
        )
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT}
    />
  );
}
