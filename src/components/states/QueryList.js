import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { showToast } from '../../services/toasts';
import { spacing } from '../../theme/tokens';
import LoadError from './LoadError';
import RowPlaceholders from './RowPlaceholders';
import Spinner from './Spinner';

/**
 * The list of a query whose data has `items`, paged or not, with pull to refresh and its loading,
 * error and `empty` states. Other props go to FlatList.
 */
export default function QueryList({ query, subject, empty, header, footer, ...listProps }) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showToast(error.message);
  }

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // fetchNextPage() would cancel a running refetch, and leave the loaded pages outdated.
    const { isError } = query.isRefetching ? await query.refetch({ cancelRefetch: false }) : query;
    if (!isError) query.fetchNextPage();
  }

  function renderEmpty() {
    if (query.data) return empty;
    if (!query.isError) return <RowPlaceholders subject={subject} />;
    return <LoadError subject={subject} error={query.error} onRetry={query.refetch} />;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Spinner subject="more" size="small" />;
    if (!query.isFetchNextPageError) return footer;
    return <LoadError subject="more" error={query.error} onRetry={query.fetchNextPage} />;
  }

  return (
    <FlatList
      data={query.data?.items}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.accent} />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
