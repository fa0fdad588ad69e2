import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { spacing } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { formatDay, listDays } from '../../utils/projectTime';
import { setDayPhase } from './setDayPhase';

// A narrower window has no room for the date beside the three phases.
const MIN_INLINE_WINDOW_WIDTH = 375;
const PHASE_OPTIONS = ['setup', 'show', 'teardown'].map((phase) => ({
  value: phase,
  label: t(`common.phases.${phase}`),
}));

export function DayPhasesScreen({ navigation }) {
  const { project, days: storedDays } = useProject();
  const { showSnackbar } = useFeedback();
  const [editedPhases, setEditedPhases] = useState(null);
  const phaseByDay =
    editedPhases ?? Object.fromEntries(storedDays.map(({ day, phase }) => [day, phase]));
  const days = listDays(project.start_date, project.end_date);
  const allowLeaving = useDiscardGuard(editedPhases !== null);

  function saveDays(api) {
    const body = {
      days: days.filter((day) => phaseByDay[day]).map((day) => ({ day, phase: phaseByDay[day] })),
    };
    return api.put('/projects/{id}/days', { path: { id: project.id }, body });
  }

  const { mutate, isPending, errorMessage } = useMutation(saveDays, {
    onSuccess: () => {
      allowLeaving();
      showSnackbar(t('setup.days.saved'));
      navigation.goBack();
    },
    showsErrorSnackbar: false,
  });

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('setup.days.title')} subtitle={project.name} isForm />}
      footer={<Button label={t('setup.days.save')} isLoading={isPending} onPress={mutate} grow />}
      errorMessage={errorMessage}
    >
      <VirtualList
        data={days}
        extraData={phaseByDay}
        keyExtractor={(day) => day}
        renderItem={({ item: day }) => (
          <DayRow
            day={day}
            phase={phaseByDay[day]}
            onChange={(phase) => setEditedPhases(setDayPhase(phaseByDay, days, day, phase))}
          />
        )}
        ListHeaderComponent={
          <Text color="onSurfaceVariant" style={styles.intro}>
            {t('setup.days.intro')}
          </Text>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function DayRow({ day, phase, onChange }) {
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText() || width < MIN_INLINE_WINDOW_WIDTH;
  const choice = (
    <SegmentedControl
      label={formatDay(day, 'long')}
      options={PHASE_OPTIONS}
      value={phase}
      onChange={onChange}
    />
  );
  if (isStacked) {
    return (
      <Column gap="xs" style={styles.stackedRow}>
        <Text variant="denseTitle">{formatDay(day, 'compact')}</Text>
        {choice}
      </Column>
    );
  }
  return (
    <Row style={styles.row}>
      <Column gap="none" style={styles.date}>
        <Text variant="caption" color="onSurfaceVariant">
          {formatDay(day, 'weekday')}
        </Text>
        <Text variant="denseTitle" tabular>
          {formatDay(day, 'dayMonth')}
        </Text>
      </Column>
      <Column grow>{choice}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  intro: { paddingBottom: spacing.md },
  row: { paddingVertical: spacing.xs },
  stackedRow: { paddingBottom: spacing.md },
  date: { minWidth: 56 },
});
