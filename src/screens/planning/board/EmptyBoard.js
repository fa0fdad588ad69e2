import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Layout';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsShort } from '../../../hooks/useIsShort';
import { useProject } from '../../../hooks/useProject';
import { useRuntime } from '../../../hooks/useRuntime';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { formatDay } from '../../../utils/projectTime';
import { listPlanningDays } from '../options';
import { AddRoleButton } from './AddButtons';
import { DayLabel } from './RoleDayMatrix';

const OUTLINE_DAY_COUNT = 7;
const OUTLINE_ROWS = [0, 1, 2];

/** The board of a project without roles. */
export function EmptyBoard() {
  const navigation = useNavigation();
  const { cache } = useRuntime();
  const { project } = useProject();
  const canEdit = usePermission('schedule.edit');
  const isShort = useIsShort();

  return (
    <Screen header={<ScreenHeader title={t('planning.title')} />}>
      <ScrollContent onRefresh={() => cache.invalidateReads(['project'])}>
        {!isShort && <BoardOutline days={listPlanningDays(project).slice(0, OUTLINE_DAY_COUNT)} />}
        <EmptyState
          icon="account-hard-hat-outline"
          title={t(canEdit ? 'planning.board.startTitle' : 'planning.board.unplannedTitle')}
          message={t(canEdit ? 'planning.board.startMessage' : 'planning.board.unplannedMessage')}
        >
          <AddRoleButton />
          {!project.is_practice && (
            <Button
              mode="text"
              icon="school-outline"
              label={t('planning.board.takeTour')}
              onPress={() => navigation.navigate('PracticeTour')}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

function BoardOutline({ days }) {
  const blockStyle = [styles.block, { backgroundColor: useColors().background }];
  return (
    <Card aria-hidden style={styles.outline}>
      <Row gap="xs">
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
          {formatDay(days[0], 'month')}
        </Text>
        {days.map((day) => (
          <View key={day} style={styles.column}>
            <DayLabel day={day} />
          </View>
        ))}
      </Row>
      {OUTLINE_ROWS.map((rowIndex) => (
        <Row key={rowIndex} gap="xs">
          <View style={[blockStyle, styles.label]} />
          {days.map((day) => (
            <View key={day} style={[blockStyle, styles.column]} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  outline: { gap: spacing.xs, padding: 10, paddingTop: spacing.xs },
  label: { width: '22%' },
  column: { flex: 1 },
  block: { height: 26, borderRadius: radii.cell },
});
