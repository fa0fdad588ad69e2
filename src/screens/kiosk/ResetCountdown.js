import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { maxFontScales } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';

const SIZE = 68;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Counts down from `seconds` after mounting, and then calls `onEnd`. */
export function ResetCountdown({ seconds, hasDial, onEnd }) {
  const colors = useColors();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(0, seconds - elapsedSeconds);
  const reportEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (remainingSeconds === 0) reportEnd();
  }, [remainingSeconds]);

  return (
    <Column align="center">
      {hasDial && (
        <View aria-hidden style={styles.dial}>
          <Svg width={SIZE} height={SIZE} style={styles.ring}>
            <Circle {...RING} stroke={colors.outlineVariant} />
            <Circle
              {...RING}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / seconds, CIRCUMFERENCE]}
            />
          </Svg>
          <Text variant="headline" tabular allowFontScaling={false}>
            {remainingSeconds}
          </Text>
        </View>
      )}
      <Text
        color="onSurfaceVariant"
        align="center"
        tabular
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {t('kiosk.resetsIn', { count: remainingSeconds })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
