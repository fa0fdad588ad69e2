import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { ClockButton } from './ClockButton';
import { ClockNotice } from './ClockNotice';
import { ClockOptions } from './ClockOptions';
import { ClockShiftCard } from './ClockShiftCard';
import { ClockStatus } from './ClockStatus';
import { DoubleClockInSheet } from './DoubleClockInSheet';
import { useClockActions } from './useClockActions';
import { useClockLayout } from './useClockLayout';
import { useClockState } from './useClockState';

const NOTICE_HEIGHT = 58;

/**
 * Returns the likely action for the round button, and the other for the small one: this device may
 * have missed a tap at a kiosk. Each label is a key in clock.json, and each action one of
 * useClockActions.
 */
function getChoices({ openEntry, breakEntry, hasMissedClockOut }) {
  if (breakEntry) {
    return {
      action: 'clockIn',
      label: 'endBreak',
      hint: 'notComingBack',
      other: 'finishAfterBreak',
    };
  }
  if (!openEntry) {
    return { action: 'clockIn', label: 'clockIn', hint: 'clockedInElsewhere', other: 'clockOut' };
  }
  return hasMissedClockOut
    ? { action: 'clockIn', label: 'clockIn', hint: 'stillWorking', other: 'clockOut' }
    : { action: 'clockOut', label: 'clockOut', hint: 'clockedOutElsewhere', other: 'clockIn' };
}

export function ClockScreen() {
  const { clockSync } = useRuntime();
  const clock = useClockState();
  const actions = useClockActions(clock);
  const { diameter, isTall, isShort } = useClockLayout();
  const { action, label, hint, other } = getChoices(clock);
  const postId = clock.openEntry ? clock.postId : (actions.chosenPostId ?? clock.postId);
  // Either warning takes the reserved space, and a tap that removes it moves the button anyway.
  const hasWarning = clock.isOverlong || (clock.shift && !clock.isPlanned);
  const shiftCard = <ClockShiftCard clock={clock} postId={postId} />;

  return (
    <Screen header={<ScreenHeader title={t('clock.title')} />}>
      <ScrollContent
        gap="sm"
        onRefresh={() => Promise.all([clockSync.syncNow(), clock.query.refetch()])}
        style={styles.content}
      >
        {!isShort && shiftCard}
        {clock.isOverlong && (
          <Notice
            tone="error"
            icon="alert"
            title={t('common.statuses.overlong')}
            message={t('clock.overlongMessage')}
          />
        )}
        <Column align="center" justify={isTall ? 'center' : 'flex-start'} style={styles.center}>
          <ClockStatus clock={clock} />
          <ClockButton
            action={action}
            label={t(`clock.${label}`)}
            diameter={diameter}
            isDisabled={actions.isGuarded}
            onPress={actions[action]}
          />
          <Row gap="none" justify="center" wrap>
            <Text variant="small" color="onSurfaceVariant" align="center">
              {t(`clock.hints.${hint}`)}
            </Text>
            <Button
              mode="text"
              size="compact"
              label={t(`clock.${other}`)}
              onPress={actions[other]}
            />
          </Row>
        </Column>
        <Column justify="flex-end" style={isTall && !hasWarning && styles.noticeSlot}>
          <ClockNotice clock={clock} />
        </Column>
        <ClockOptions clock={clock} actions={actions} postId={postId} />
        {isShort && shiftCard}
      </ScrollContent>
      {actions.doubleClockIn && (
        <DoubleClockInSheet
          doubleClockIn={actions.doubleClockIn}
          isOverdue={clock.isOverdue}
          onClockIn={actions.clockInAnyway}
          onClose={actions.dismissDoubleClockIn}
        />
      )}
      {actions.isStorageFull && (
        <Sheet title={t('clock.storageFullTitle')} onClose={actions.dismissStorageFull}>
          <Notice
            tone="error"
            icon="database-alert-outline"
            message={t('clock.storageFullMessage')}
          />
          <Button
            size="large"
            label={t('clock.acknowledge')}
            onPress={actions.dismissStorageFull}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  center: { flexGrow: 1, paddingTop: spacing.xs },
  // Without reserved space, a notice would move the centred button under a thumb.
  noticeSlot: { minHeight: NOTICE_HEIGHT },
});
