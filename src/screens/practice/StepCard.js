import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useIsKioskMode } from '../../hooks/useIsKioskMode';
import { useIsShort } from '../../hooks/useIsShort';
import { t } from '../../i18n';
import { EmphasizedText } from './EmphasizedText';
import { getStepKey, usePracticeNavigation, useSkipStep } from './usePracticeTour';

const COLOR_BY_STATE = { done: 'success', skipped: 'outline', pending: 'outlineVariant' };

function TourProgress({ tour, stepIndex, label }) {
  const isShort = useIsShort();
  const previousStep = tour.steps[stepIndex - 1];
  const parts = tour.steps.map((step, index) => ({
    count: 1,
    color: index === stepIndex ? 'primary' : COLOR_BY_STATE[step.state],
  }));
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="caption" weight="semibold" color="primaryText" tabular>
          {label}
        </Text>
        {previousStep?.state === 'done' && (
          <Badge
            tone="success"
            icon="check-circle"
            label={t(`practice.steps.${getStepKey(previousStep, tour.clock_method)}.done`)}
            isPlain
          />
        )}
      </Row>
      {!isShort && <SegmentedProgress total={parts.length} parts={parts} />}
    </Column>
  );
}

/**
 * The content of the card of a pending step. `onOpenScreen` is given while its screen isn't open;
 * `isTargetHidden` means that the screen is, but its control is out of view.
 */
export function StepCard({ tour, stepIndex, isTargetHidden, onOpenScreen, onMinimize }) {
  const isKioskMode = useIsKioskMode();
  const { leaveProject } = usePracticeNavigation();
  const isShort = useIsShort();
  const skip = useSkipStep();
  const step = tour.steps[stepIndex];
  const getText = (name) => t(`practice.steps.${getStepKey(step, tour.clock_method)}.${name}`);
  const position = { number: stepIndex + 1, total: tour.steps.length };

  return (
    <>
      <TourProgress tour={tour} stepIndex={stepIndex} label={t('practice.stepOf', position)} />
      <CardTitle title={getText('title')} onMinimize={onMinimize} />
      {isKioskMode ? (
        <EmphasizedText variant="input" text={t('practice.exitKiosk')} />
      ) : (
        <>
          <EmphasizedText variant="input" text={getText(onOpenScreen ? 'location' : 'task')} />
          {(isTargetHidden || !isShort) && (
            <Text variant="caption" color="onSurfaceVariant">
              {t(isTargetHidden ? 'practice.targetHidden' : 'practice.isSafe')}
            </Text>
          )}
          {onOpenScreen && (
            <Button size="compact" label={t('practice.openScreen')} onPress={onOpenScreen} />
          )}
          <Row justify="space-between" style={styles.textButtons}>
            <Button mode="text" size="compact" label={t('practice.leave')} onPress={leaveProject} />
            <Button
              mode="text"
              size="compact"
              label={t('practice.skip')}
              isLoading={skip.isPending}
              onPress={() => skip.mutate(step.name, true)}
            />
          </Row>
        </>
      )}
    </>
  );
}

/** The content of the card once no step is pending. */
export function CompletionCard({ tour, onClose, onMinimize }) {
  const isKioskMode = useIsKioskMode();
  const { leaveProject } = usePracticeNavigation();
  const doneCount = tour.steps.filter((step) => step.state === 'done').length;
  const label = t('practice.doneCount', { done: doneCount, total: tour.steps.length });
  const outcome = doneCount === tour.steps.length ? 'completed' : 'partlySkipped';

  function finishTour() {
    onClose();
    leaveProject();
  }

  return (
    <>
      <TourProgress tour={tour} stepIndex={tour.steps.length} label={label} />
      <CardTitle title={t(`practice.${outcome}.title`)} onMinimize={onMinimize} />
      <EmphasizedText
        variant="input"
        text={t(isKioskMode ? 'practice.exitKiosk' : `practice.${outcome}.message`)}
      />
      {!isKioskMode && (
        <Row wrap style={styles.buttons}>
          <Button
            mode="tonal"
            size="compact"
            label={t('practice.keepPractising')}
            onPress={onClose}
            grow
          />
          <Button size="compact" label={t('practice.finish')} onPress={finishTour} grow />
        </Row>
      )}
    </>
  );
}

function CardTitle({ title, onMinimize }) {
  return (
    <Row justify="space-between" style={styles.title}>
      <Text role="heading" aria-level={2} variant="headline">
        {title}
      </Text>
      <IconButton
        icon="chevron-down"
        label={t('practice.minimize')}
        color="onSurfaceVariant"
        onPress={onMinimize}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: -10, marginTop: -spacing.xs, marginBottom: -10 },
  textButtons: { marginHorizontal: -spacing.sm, marginBottom: -spacing.xs },
  buttons: { paddingVertical: spacing.xs },
});
