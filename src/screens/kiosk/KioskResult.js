import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ScrollContent } from '../../components/Screen';
import { StatusChip } from '../../components/StatusChip';
import { spacing } from '../../constants/theme';
import { useRecordAnswer } from '../../hooks/useAnsweredRecords';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { getOtherAction } from '../../utils/kioskClocking';
import { describeResult } from './describeResult';
import { ResetCountdown } from './ResetCountdown';
import { isFailure, ResultBanner } from './ResultBanner';
import { ScannerInput } from './ScannerInput';
import { ShiftDirections } from './ShiftDirections';

const RESET_SECONDS = 5;
const DECISION_RESET_SECONDS = 15;
const MIN_SPACIOUS_HEIGHT = 720;

/** Shows `clock.result` until the countdown ends or the next badge is scanned. */
export function KioskResult({ clock, shiftById, hasCameraAbove }) {
  const { height } = useWindowDimensions();
  const isCompact = useIsLargeText() || height < MIN_SPACIOUS_HEIGHT || hasCameraAbove;
  const { result, clockPerson, scanBadge, clearResult } = clock;
  const { person, action, record } = result;
  const answer = useRecordAnswer(record);
  const isOnline = useIsOnline();
  const [keystrokeCount, setKeystrokeCount] = useState(0);
  const { name, time, canEndOpenEntry } = describeResult(result, answer);
  const hasFailed = isFailure(name);

  return (
    <>
      {/* A keystroke restarts the countdown, so that a reset never splits a scanned code. */}
      <ScannerInput
        resultKey={result.key}
        onScan={scanBadge}
        onKeystroke={() => setKeystrokeCount((count) => count + 1)}
      />
      <ScrollContent gap={isCompact ? 'sm' : 'md'} style={styles.content}>
        <ResultBanner
          name={name}
          personName={person?.display_name}
          time={time}
          hasIcon={!isCompact}
        />
        {canEndOpenEntry && (
          <Button
            style={styles.largeButton}
            label={t('kiosk.endOpenEntry')}
            onPress={() => clockPerson(person, 'clockIn', { replacedRecord: record })}
          />
        )}
        {!hasFailed && !canEndOpenEntry && (
          <ShiftDirections
            shifts={person.shift_ids.flatMap((id) => shiftById?.get(id) ?? [])}
            isArriving={action === 'clockIn'}
          />
        )}
        <Row justify="center" wrap>
          {record && !answer && !isOnline && <StatusChip status="pendingSync" />}
          {result.isScan && !hasFailed && (
            <Button
              mode="text"
              size="compact"
              label={t(`kiosk.instead.${getOtherAction(action)}`)}
              onPress={() => clockPerson(person, getOtherAction(action))}
            />
          )}
        </Row>
        <ResetCountdown
          key={`${result.key}:${keystrokeCount}`}
          seconds={canEndOpenEntry ? DECISION_RESET_SECONDS : RESET_SECONDS}
          hasDial={!isCompact}
          onEnd={clearResult}
        />
      </ScrollContent>
      <Button
        mode={canEndOpenEntry ? 'tonal' : 'filled'}
        label={t('kiosk.nextPerson')}
        onPress={clearResult}
        style={[styles.largeButton, styles.nextButton]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  largeButton: { minHeight: 72 },
  content: { paddingBottom: spacing.xs },
  nextButton: { marginHorizontal: spacing.screen, marginVertical: spacing.md },
});
