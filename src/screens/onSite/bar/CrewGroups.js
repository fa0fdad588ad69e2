import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { OptionSheet } from '../../../components/OptionSheet';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useProject } from '../../../hooks/useProject';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { t } from '../../../i18n';
import { formatTime } from '../../../utils/projectTime';
import { normalizeSearch } from '../../../utils/search';
import { CREW_STATUS_ICONS } from '../presenceText';
import { useCallPerson } from '../useCallPerson';
import { useDoublePressGuard } from '../useDoublePressGuard';
import { isExpectedGroup } from './checkInList';
import { ComingRow, SettledRow } from './CrewRows';

const GROUP_NAMES = ['coming', 'present', 'later', 'no_show', 'clocked_out'];
const MIN_SEARCHABLE_COUNT = 12;

function listRows(groups, search) {
  const searchText = normalizeSearch(search);
  const isMatch = (member) =>
    !searchText || normalizeSearch(member.display_name).includes(searchText);
  return GROUP_NAMES.flatMap((groupName) => {
    const members = groups[groupName].filter(isMatch);
    if (members.length === 0) return [];
    const memberRows = members.map((member, index) => ({
      type: isExpectedGroup(groupName) ? 'coming' : 'settled',
      dueAt: members[0].due_at,
      key: member.user_id,
      member,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    }));
    return [{ type: 'header', key: groupName, groupName, members }, ...memberRows];
  });
}

/** Returns what the viewer can do with a person, as options whose value is the action. */
function listMenuOptions(member, { canCheckIn, actions, callPerson }) {
  const isPresent = member.status === 'present';
  const createOption = (icon, labelKey, action) => ({
    icon,
    label: t(labelKey, { name: member.display_name }),
    value: labelKey,
    runAction: () => action(member),
  });
  const leadOptions = [
    !isPresent && createOption('account-check-outline', 'onSite.bar.checkIn', actions.checkIn),
    isPresent && createOption('logout', 'onSite.bar.clockOut', actions.clockOutPerson),
    isPresent &&
      member.check_in_id &&
      createOption('undo', 'onSite.bar.undoCheckIn', actions.undoCheckIn),
    member.status === 'coming' &&
      !member.arrived_at &&
      createOption('account-off-outline', 'onSite.bar.markNoShow', () =>
        actions.setNoShow(member, true),
      ),
    member.status === 'no_show' &&
      createOption('walk', 'onSite.bar.clearNoShow', () => actions.setNoShow(member, false)),
  ];
  const callOption = member.phone && createOption('phone-outline', 'onSite.call', callPerson);
  return [...(canCheckIn ? leadOptions : []), callOption].filter(Boolean);
}

/** The crew of useBarView by status, with those still coming on top. */
export function CrewGroups({ bar, actions, header }) {
  const callPerson = useCallPerson();
  const guardPress = useDoublePressGuard();
  const [search, setSearch] = useState('');
  const [menuMember, setMenuMember] = useState(null);
  const { canCheckIn } = bar;
  const hasSearchField =
    search !== '' || Object.values(bar.groups).flat().length >= MIN_SEARCHABLE_COUNT;
  const menuOptions =
    menuMember && listMenuOptions(menuMember, { canCheckIn, actions, callPerson });

  function renderRow({ item }) {
    if (item.type === 'header') {
      return <GroupHeader groupName={item.groupName} members={item.members} />;
    }
    const { member, isFirst, isLast } = item;
    const onOpenMenu = canCheckIn || member.phone ? () => setMenuMember(member) : undefined;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {item.type === 'coming' ? (
          <ComingRow
            member={member}
            onOpenMenu={onOpenMenu}
            isTourTarget={member === bar.groups.coming[0]}
            now={bar.now}
            dueAt={item.dueAt}
            onCheckIn={canCheckIn ? () => guardPress(() => actions.checkIn(member)) : undefined}
          />
        ) : (
          <SettledRow member={member} onOpenMenu={onOpenMenu} />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <VirtualList
        data={listRows(bar.groups, search)}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        refreshControl={useRefreshControl(bar.query.refetch)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column>
            {/* Below the header, the keyboard would cover the matches. */}
            {search === '' && header}
            {hasSearchField && <SearchField value={search} onChange={setSearch} />}
          </Column>
        }
        ListEmptyComponent={
          search ? (
            <NoMatchState filterLabels={[search]} onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon="glass-mug-variant"
              title={t('onSite.bar.emptyTitle')}
              message={t('onSite.bar.emptyMessage')}
            />
          )
        }
      />
      {menuMember && (
        <OptionSheet
          title={menuMember.display_name}
          options={menuOptions}
          onChange={(value) => menuOptions.find((option) => option.value === value).runAction()}
          onClose={() => setMenuMember(null)}
        />
      )}
    </>
  );
}

function GroupHeader({ groupName, members }) {
  const { timeZone } = useProject();
  return (
    <Row wrap style={styles.header}>
      <Icon {...CREW_STATUS_ICONS[groupName]} size={18} />
      <Text role="heading" aria-level={2} variant="denseTitle" style={styles.title}>
        {t(`onSite.bar.groups.${groupName}`)}
        <Text color="onSurfaceVariant" tabular>{`  ${members.length}`}</Text>
      </Text>
      <Text variant="small" color="onSurfaceVariant" tabular>
        {isExpectedGroup(groupName) &&
          t('onSite.person.due', { time: formatTime(members[0].due_at, timeZone) })}
        {groupName === 'present' && t('onSite.bar.latestFirst')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: 2, paddingBottom: spacing.xxl * 2 },
  header: { paddingHorizontal: 2, paddingTop: spacing.row, paddingBottom: 6 },
  title: { flexGrow: 1 },
});
