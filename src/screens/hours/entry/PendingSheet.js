import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { SheetFrame } from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';

/** The sheet of a route while `query` has no data: its loading and failed states. */
export function PendingSheet({ title, query }) {
  const navigation = useNavigation();
  return (
    <SheetFrame title={title} onClose={navigation.goBack} hasOwnScroll>
      <View style={styles.content}>
        <QueryState query={query}>{() => null}</QueryState>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ content: { flexShrink: 1, paddingBottom: spacing.lg } });
