import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { t } from '../../i18n';
import { liveStatusStore } from '../../stores/liveStatus';

const APPEARANCE_BY_STATUS = {
  connecting: { tone: 'neutral', icon: 'sync' },
  live: { tone: 'success', icon: 'access-point' },
  delayed: { tone: 'warning', icon: 'timer-sand' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
};

/** Shows in a ScreenHeader whether the screen updates by itself. */
export function LiveBadge() {
  const status = useStore(liveStatusStore, (state) => state.status);
  return (
    <View accessible role="status" aria-label={t(`onSite.live.${status}Description`)}>
      <Badge {...APPEARANCE_BY_STATUS[status]} label={t(`onSite.live.${status}`)} isPill />
    </View>
  );
}
