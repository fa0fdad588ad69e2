import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, tones } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { t } from '../i18n';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** An icon, a title, one sentence, and the next action as `children`. */
export function EmptyState({ icon, tone = 'primary', title, message, children }) {
  const colors = useColors();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={[styles.disc, { backgroundColor: colors[tones[tone].fill] }]}>
        <Icon name={icon} size={44} color={tones[tone].text} />
      </View>
      <Text role="heading" aria-level={2} variant="headline" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="input" color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </ScrollView>
  );
}

/** The state of a list whose filters match nothing. `filterLabels` names the active ones. */
export function NoMatchState({ filterLabels, onClear }) {
  return (
    <EmptyState
      icon="filter-remove-outline"
      tone="neutral"
      title={t('common.noMatch')}
      message={t('common.activeFilters', { filters: filterLabels.filter(Boolean).join(', ') })}
    >
      <Button mode="tonal" label={t('common.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  disc: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  message: { maxWidth: 340, fontSize: 15 },
  actions: { width: '100%', maxWidth: 320, marginTop: spacing.lg },
});
