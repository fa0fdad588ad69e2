import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { ScrollContent } from '../../../components/Screen';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatTime } from '../../../utils/projectTime';
import { FindPeopleButton } from '../../openShifts/FindPeopleButton';
import {
  countLateMinutes,
  CREW_STATUS_ICONS,
  countShortage,
  describeWhereabouts,
  formatLateness,
  formatPresence,
  getCompanyName,
} from '../presenceText';
import { useCallPerson } from '../useCallPerson';
import { isPositioned } from './usePostPositions';

/** The post detail: who is late, expected and present. `post` includes its PostPresence fields. */
export function PostPanel({ post, onOpenBar, onPosition, onClose }) {
  const { timeZone } = useProject();
  const query = usePagedQuery(
    '/posts/{id}/crew',
    { path: { id: post.id } },
    { topics: ['presence', 'schedule'] },
  );
  const shortage = countShortage(post);
  const crewList = (
    <QueryState query={query}>{() => <CrewList post={post} query={query} />}</QueryState>
  );

  return (
    <>
      <Row gap="none" style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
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
      <Row wrap style={styles.subtitle}>
        {shortage > 0 && <StatusChip status="short" count={shortage} />}
        <Text variant="small" color="onSurfaceVariant" tabular>
          {formatPresence(post)}
          {post.starts_at && ' · '}
          {post.starts_at && (
            <TimeRange
              start={post.starts_at}
              end={post.ends_at}
              timeZone={timeZone}
              variant="small"
              color="onSurfaceVariant"
            />
          )}
        </Text>
      </Row>
      {shortage > 0 && <FindPeopleButton shortPosts={[post]} style={styles.panelItem} />}
      {!isPositioned(post) && (
        <Notice
          icon="map-marker-question-outline"
          message={t('onSite.map.notOnMap')}
          actionLabel={onPosition && t('onSite.map.position')}
          onAction={onPosition}
          style={styles.panelItem}
        />
      )}
      {query.data ? crewList : <ScrollContent style={styles.placeholder}>{crewList}</ScrollContent>}
    </>
  );
}

function CrewList({ post, query }) {
  const now = useNow();
  const namedCount = query.items.filter((member) => member.status === 'present').length;
  const unnamedCount = query.hasMore ? 0 : post.present_count - namedCount;

  if (query.items.length === 0 && unnamedCount <= 0) {
    return <Notice message={t('onSite.map.nobody')} style={styles.notice} />;
  }
  return (
    <PagedList
      query={query}
      keyExtractor={(member) => member.user_id}
      extraData={now}
      renderItem={({ item }) => <CrewRow member={item} now={now} />}
      ListHeaderComponent={
        unnamedCount > 0 ? <Notice message={t('onSite.unnamed', { count: unnamedCount })} /> : null
      }
    />
  );
}

function CrewRow({ member, now }) {
  const project = useProject();
  const callPerson = useCallPerson();
  const lateMinutes = countLateMinutes(member, now);
  const isExpected = member.status === 'coming' && lateMinutes === 0;
  const details = joinDetails(
    getCompanyName(member.company_id, project),
    member.status === 'present'
      ? t('onSite.person.since', { time: formatTime(member.arrived_at, project.timeZone) })
      : describeWhereabouts(member, project),
  );

  return (
    <Row style={styles.row}>
      <Icon {...CREW_STATUS_ICONS[member.status]} />
      <Column gap="none" grow>
        <Text numberOfLines={1}>{member.display_name}</Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {details}
        </Text>
      </Column>
      {lateMinutes > 0 && <StatusChip status="late" label={formatLateness(lateMinutes)} />}
      {isExpected && (
        <StatusChip
          status="coming"
          label={t('onSite.person.due', { time: formatTime(member.due_at, project.timeZone) })}
        />
      )}
      {member.status === 'no_show' && <StatusChip status="noShow" />}
      {member.phone && (
        <View style={styles.callButton}>
          <IconButton
            icon="phone-outline"
            color="primaryText"
            label={t('onSite.call', { name: member.display_name })}
            onPress={() => callPerson(member)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
  subtitle: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  placeholder: { paddingHorizontal: 0 },
  notice: { margin: spacing.screen },
  panelItem: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  row: { minHeight: 46 },
  callButton: { marginRight: -spacing.md },
});
