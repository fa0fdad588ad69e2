import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { getEligibility, useOpenShifts } from './useOpenShifts';

function describeOpenShifts({ items, hasMore }) {
  const countItems = (name) => items.filter((item) => getEligibility(item) === name).length;
  const count = countItems('eligible');
  if (count > 0) return t(hasMore ? 'openShifts.availableMore' : 'openShifts.available', { count });
  return t(countItems('requested') > 0 ? 'openShifts.seeRequests' : 'openShifts.noneAvailable');
}

/** The way from My shifts to the open shifts. It shows nothing while there are none. */
export function OpenShiftsLink() {
  const navigation = useNavigation();
  const query = useOpenShifts();
  if (query.items.length === 0) return null;
  return (
    <Card>
      <ListRow
        icon="hand-back-right-outline"
        title={t('openShifts.title')}
        subtitle={describeOpenShifts(query)}
        onPress={() => navigation.navigate('OpenShifts')}
      />
    </Card>
  );
}
