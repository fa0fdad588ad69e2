import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { t } from '../i18n';
import { VirtualList } from './VirtualList';

/**
 * A VirtualList with pull to refresh that loads the next page of a usePagedQuery `query`. Pass `data`
 * when the rows differ from `query.items`, as with section headers.
 */
export function PagedList({ query, ...listProps }) {
  const colors = useColors();
  return (
    <VirtualList
      data={query.items}
      keyExtractor={(item) => item.id}
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        query.hasMore && !query.error ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  spinner: { padding: spacing.lg },
});
