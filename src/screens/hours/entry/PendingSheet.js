import { useNavigation } from '@react-navigation/native';
import { QueryState } from '../../../components/QueryState';
import { SheetFrame } from '../../../components/Sheet';

/** The sheet of a route while `query` has no data: its loading and failed states. */
export function PendingSheet({ title, query }) {
  const navigation = useNavigation();
  return (
    <SheetFrame title={title} onClose={navigation.goBack}>
      <QueryState query={query}>{() => null}</QueryState>
    </SheetFrame>
  );
}
