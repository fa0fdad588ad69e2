import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { ScrollContent } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { maxFontScales, spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { FindPeopleButton } from '../../openShifts/FindPeopleButton';
import { countShortage, formatPresence } from '../presenceText';
import { PostCrewRow } from './PostCrewRow';
import { isPositioned } from './usePostPositions';

/** The post detail: who is late, expected and present. `post` includes its PostPresence fields. */
export function PostPanel({ post, onOpenBar, onPosition, onClose }) {
  const query = usePagedQuery(
    '/posts/{id}/crew',
    { path: { id: post.id } },
    { topics: ['presence', 'schedule'] },
  );
  const summary = <PostSummary post={post} onPosition={onPosition} />;

  return (
    <>
      <Row gap="none" style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.headline}
          style={styles.title}
        >
          {post.name}
        </Text>
        <Button
          mode="tonal"
          size="compact"
          label={t(post.type === 'bar' ? 'onSite.map.openBar' : 'onSite.map.openCheckIn')}
          onPress={() => onOpenBar(post.id)}
        />
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onSurfaceVariant"
          onPress={onClose}
        />
      </Row>
      {query.data ? (
        <CrewList post={post} query={query} summary={summary} />
      ) : (
        <ScrollContent tabIndex={0} style={styles.placeholder}>
          <Column style={styles.placeholderSummary}>
            {query.error && <FailedCrewNotice query={query} />}
            {summary}
          </Column>
          {!query.error && <Skeleton />}
        </ScrollContent>
      )}
    </>
  );
}

/** The failed state of QueryState is taller than the panel, which would hide its retry. */
function FailedCrewNotice({ query: { error, refetch } }) {
  return (
    <Notice
      tone={error.isUnreachable ? 'warning' : 'error'}
      icon={error.isUnreachable ? 'cloud-off-outline' : undefined}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={refetch}
    />
  );
}

function PostSummary({ post, onPosition }) {
  const { timeZone } = useProject();
  const shortage = countShortage(post);
  return (
    <Column>
      <Row wrap style={styles.facts}>
        {shortage > 0 && <StatusChip status="short" count={shortage} />}
        <Text variant="small" weight="semibold" tabular>
          {formatPresence(post)}
        </Text>
        {post.starts_at && (
          <TimeRange
            start={post.starts_at}
            end={post.ends_at}
            timeZone={timeZone}
            variant="small"
            color="onSurfaceVariant"
          />
        )}
      </Row>
      {shortage > 0 && <FindPeopleButton shortPosts={[post]} />}
      {!isPositioned(post) && (
        <Notice
          icon="map-marker-question-outline"
          message={t('onSite.map.notOnMap')}
          actionLabel={onPosition && t('onSite.map.position')}
          onAction={onPosition}
        />
      )}
    </Column>
  );
}

function CrewList({ post, query, summary }) {
  const now = useNow();
  const namedCount = query.items.filter((member) => member.status === 'present').length;
  const unnamedCount = query.hasMore ? 0 : post.present_count - namedCount;

  return (
    <PagedList
      query={query}
      keyExtractor={(member) => member.user_id}
      extraData={now}
      renderItem={({ item }) => <PostCrewRow member={item} now={now} />}
      ListHeaderComponent={
        <Column style={styles.listHeader}>
          {summary}
          {unnamedCount > 0 && <Notice message={t('onSite.unnamed', { count: unnamedCount })} />}
          {query.items.length === 0 && unnamedCount <= 0 && (
            <Notice message={t('onSite.map.nobody')} />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, marginRight: spacing.sm },
  facts: { rowGap: 2 },
  placeholder: { paddingHorizontal: 0 },
  placeholderSummary: { paddingHorizontal: spacing.screen },
  listHeader: { paddingVertical: spacing.xs },
});
