import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Text } from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 36, tone = 'neutral' }) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: colors[tones[tone].fill] }]}>
      <Text
        weight="semibold"
        color={tones[tone].text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
