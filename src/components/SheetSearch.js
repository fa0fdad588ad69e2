import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { t } from '../i18n';
import { SearchField } from './SearchField';
import { Text } from './Text';

/** The search field above the list of a sheet. It takes SearchField's props. */
export function SheetSearchField(props) {
  return <SearchField {...props} style={styles.field} />;
}

/** Replaces the list of a sheet whose search matches nothing. */
export function SheetNoMatch() {
  return (
    <Text color="onSurfaceVariant" align="center" style={styles.noMatch}>
      {t('common.noMatch')}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  noMatch: { padding: spacing.xl },
});
