import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { spacing } from '../../../constants/theme';

/** A PagedList that keeps its `header` while it loads or is empty. */
export function ProposalList({ query, header, emptyMessage, ...listProps }) {
  return (
    <PagedList
      {...listProps}
      query={query}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? (
          <Notice message={emptyMessage} style={styles.notice} />
        ) : (
          <View style={styles.fullWidth}>
            <QueryState query={query} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  // QueryState brings the screen's margins with it.
  fullWidth: { marginHorizontal: -spacing.screen },
});
