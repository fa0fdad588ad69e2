import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ScrollContent } from '../../components/Screen';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { fixedColors, radii, spacing } from '../../constants/theme';
import { useRecordAnswer } from '../../hooks/useAnsweredRecords';
import { useColors } from '../../hooks/useColors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatRecentTime } from '../../utils/formatRecentTime';
import { getOtherAction } from '../../utils/kioskClocking';
import { describeResult } from './describeResult';
import { ResetCountdown } from './ResetCountdown';
import { ScannerInput } from './ScannerInput';
import { ShiftDirections } from './ShiftDirections';

const RESET_SECONDS = 5;
const DECISION_RESET_SECONDS = 15;
const MIN_HEIGHT_FOR_ICON = 720;

const SUCCESS = { ...fixedColors.confirmation, icon: 'check-bold' };
const DEPARTURE = {
  fill: fixedColors.clockOut.gradient[0],
  label: fixedColors.clockOut.label,
  icon: 'logout',
};
const WARNING = {
  fill: 'warningContainer',
  label: 'onWarningContainer',
  icon: 'exclamation-thick',
};
const FAILURE = { ...fixedColors.shortage, icon: 'close-thick' };
const LOOKS = {
  clockedIn: SUCCESS,
  clockedOut: DEPARTURE,
  alreadyIn: WARNING,
  alreadyOut: WARNING,
  unmatched: WARNING,
  keptForReview: WARNING,
  refused: FAILURE,
  notSaved: FAILURE,
  unknownBadge: FAILURE,
};

/** Shows `clock.result` until the countdown ends or the next badge is scanned. */
export function KioskResult({ clock, shiftById, hasCameraAbove }) {
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_ICON || hasCameraAbove;
  const { result, clockPerson, scanBadge, clearResult } = clock;
  const { person, action, record } = result;
  const answer = useRecordAnswer(record);
  const isOnline = useIsOnline();
  const [keystrokeCount, setKeystrokeCount] = useState(0);
  const { name, time, canEndOpenEntry } = describeResult(result, answer);
  const hasFailed = LOOKS[name] === FAILURE;

  return (
    <>
      {/* A keystroke restarts the countdown, so that a reset never splits a scanned code. */}
      <ScannerInput
        resultKey={result.key}
        onScan={scanBadge}
        onKeystroke={() => setKeystrokeCount((count) => count + 1)}
      />
      <ScrollContent>
        <ResultBanner
          name={name}
          personName={person?.display_name}
          time={time}
          hasIcon={!isCompact}
        />
        {canEndOpenEntry && (
          <Button
            mode="tonal"
            size="large"
            label={t('kiosk.endOpenEntry')}
            onPress={() => clockPerson(person, 'clockIn', { replacedRecord: record })}
          />
        )}
        {!hasFailed && (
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
          onEnd={clearResult}
        />
      </ScrollContent>
      <Button label={t('kiosk.nextPerson')} onPress={clearResult} style={styles.nextButton} />
    </>
  );
}

function ResultBanner({ name, personName, time, hasIcon }) {
  const colors = useColors();
  const { timeZone } = useProject();
  const now = useNow();
  const { fill, label, icon } = LOOKS[name];
  const title = personName ?? t('kiosk.unknownBadge');
  const message = t(`kiosk.results.${name}`);
  const timeText = time ? formatRecentTime(time, now, timeZone) : '';
  const announcement = `${title}. ${message} ${timeText}`.trim();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Column
      accessible
      role="status"
      aria-label={announcement}
      align="center"
      justify="center"
      style={[styles.banner, { backgroundColor: colors[fill] ?? fill }]}
    >
      {hasIcon && (
        <View style={[styles.disc, { backgroundColor: colors[label] ?? label }]}>
          <Icon name={icon} size={52} color={fill} />
        </View>
      )}
      <Text variant="figure" color={label} align="center" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Column gap="none" align="center">
        <Text variant="input" color={label} align="center" style={styles.message}>
          {message}
        </Text>
        {time && (
          <Text
            variant={timeText.length > 'HH:MM'.length ? 'figure' : 'display'}
            color={label}
            tabular
            maxFontSizeMultiplier={1.3}
          >
            {timeText}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, padding: spacing.lg, borderRadius: radii.sheet },
  disc: {
    width: 88,
    height: 88,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  message: { fontSize: 20, lineHeight: 28 },
  nextButton: { minHeight: 72, marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
