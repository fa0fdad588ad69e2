import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';

const NO_VALUE = '–';
const MAX_COLUMN_LABEL_LENGTH = 16;

function getSpokenText({ label, isComparison, from, value }) {
  const none = t('audit.noValue');
  return isComparison
    ? t('audit.changedTo', { label, from: from ?? none, to: value ?? none })
    : t('common.labelledValue', { label, value });
}

/** Shows the lines of listChanges. `maxTextLines` shortens long values; `isPlain` drops the fill. */
export function ChangeLines({ lines, maxTextLines, isPlain }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Column
      gap={isLargeText ? 'md' : 'xs'}
      style={!isPlain && [styles.panel, { backgroundColor: colors.background }]}
    >
      {lines.map((line) => (
        <ChangeLine
          key={line.field}
          line={line}
          maxTextLines={maxTextLines}
          hasColumns={!isLargeText && line.label.length <= MAX_COLUMN_LABEL_LENGTH}
        />
      ))}
    </Column>
  );
}

/** Without `hasColumns`, the values stand below their label. */
function ChangeLine({ line, maxTextLines, hasColumns }) {
  const valueStyle = hasColumns && styles.valueColumn;
  const textProps = { variant: 'small', tabular: true, numberOfLines: maxTextLines };
  return (
    <Row
      role="group"
      accessible
      aria-label={getSpokenText(line)}
      align={hasColumns ? 'flex-start' : 'center'}
      gap="xs"
      wrap={!hasColumns}
    >
      <Text
        variant="small"
        color="onSurfaceVariant"
        style={hasColumns ? styles.labelColumn : styles.labelLine}
      >
        {line.label}
      </Text>
      {line.isComparison && (
        <>
          <Text
            {...textProps}
            color="onSurfaceVariant"
            style={[valueStyle, line.from && styles.replaced]}
          >
            {line.from ?? NO_VALUE}
          </Text>
          <Icon name="arrow-right" size={14} style={styles.arrow} />
        </>
      )}
      <Text {...textProps} weight="semibold" style={valueStyle}>
        {line.value ?? NO_VALUE}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 10, paddingVertical: spacing.sm, borderRadius: radii.input },
  labelLine: { width: '100%' },
  labelColumn: { width: '27%', minWidth: 76, flexShrink: 0 },
  valueColumn: { flex: 1, minWidth: 0 },
  replaced: { textDecorationLine: 'line-through' },
  arrow: { marginTop: 2, marginRight: spacing.xs },
});
