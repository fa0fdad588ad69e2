import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';

const NO_VALUE = '–';

function getSpokenText({ label, isComparison, from, value }) {
  const none = t('audit.noValue');
  return isComparison
    ? t('audit.changedTo', { label, from: from ?? none, to: value ?? none })
    : t('common.labelledValue', { label, value });
}

/** Shows the lines of listChanges. `maxTextLines` shortens long values; `isPlain` drops the fill. */
export function ChangeLines({ lines, maxTextLines, isPlain }) {
  const colors = useColors();
  const textProps = { variant: 'small', tabular: true, numberOfLines: maxTextLines };
  return (
    <Column gap="xs" style={!isPlain && [styles.panel, { backgroundColor: colors.background }]}>
      {lines.map((line) => (
        <Row
          key={line.field}
          role="group"
          accessible
          aria-label={getSpokenText(line)}
          align="flex-start"
          gap="xs"
        >
          <Text variant="small" color="onSurfaceVariant" style={styles.label}>
            {line.label}
          </Text>
          {line.isComparison && (
            <>
              <Text
                {...textProps}
                color="onSurfaceVariant"
                style={[styles.value, line.from && styles.replaced]}
              >
                {line.from ?? NO_VALUE}
              </Text>
              <Icon name="arrow-right" size={14} style={styles.arrow} />
            </>
          )}
          <Text {...textProps} weight="semibold" style={styles.value}>
            {line.value ?? NO_VALUE}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 10, paddingVertical: spacing.sm, borderRadius: radii.input },
  label: { width: '27%', flexShrink: 0 },
  value: { flex: 1, minWidth: 0 },
  replaced: { textDecorationLine: 'line-through' },
  arrow: { marginTop: 2, marginRight: spacing.xs },
});
