import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NoMatchState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { normalizeSearch } from '../../../utils/search';
import { countShortage, formatShortage } from '../presenceText';
import { PostCount } from './PinFaces';
import { formatNames } from './pinLayout';
import { isPositioned } from './usePostPositions';

/** Every post with its count, the largest shortage first. It reaches posts that have no pin. */
export function PostList({ posts, onSelect }) {
  const [search, setSearch] = useState('');
  const matches = posts
    .filter((post) => normalizeSearch(post.name).includes(normalizeSearch(search)))
    .sort((first, second) => countShortage(second) - countShortage(first));

  const renderPost = ({ item: post }) => (
    <ListRow
      title={post.name}
      subtitle={joinDetails(
        t(`common.postTypes.${post.type}`),
        formatShortage(countShortage(post)),
        formatNames(post),
        !isPositioned(post) && t('onSite.map.notOnMap'),
      )}
      trailing={<PostCount post={post} isScalable style={styles.count} />}
      onPress={() => onSelect(post.id)}
    />
  );

  return (
    <>
      <SearchField value={search} onChange={setSearch} style={styles.search} />
      <VirtualList
        data={matches}
        renderItem={renderPost}
        keyExtractor={(post) => post.id}
        ListEmptyComponent={<NoMatchState filterLabels={[search]} onClear={() => setSearch('')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.md },
  count: { minHeight: 26, paddingHorizontal: spacing.sm },
});
