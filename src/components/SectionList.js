import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { CardSegment } from './Card';
import { PagedList } from './PagedList';
import { SectionHeader } from './SectionHeader';

function createRows(sections, getItemId) {
  return sections.flatMap(({ title, items }) => {
    const rows = items.map((item, index) => ({
      type: 'item',
      id: getItemId(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'header', id: title, title }, ...rows] : rows;
  });
}

/**
 * A PagedList of `sections`, each `{title, items}`, with one card for each section that has items.
 * `renderItem(item)` returns the content of a row.
 */
export function SectionList({ sections, renderItem, getItemId = (item) => item.id, ...listProps }) {
  function renderRow({ item: row }) {
    if (row.type === 'header') return <SectionHeader title={row.title} style={styles.header} />;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {renderItem(row.item)}
      </CardSegment>
    );
  }

  return (
    <PagedList
      {...listProps}
      data={createRows(sections, getItemId)}
      getItemType={(row) => row.type}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
