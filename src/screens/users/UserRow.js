import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { getAccountLook, getRoleLabel } from './accountOptions';

/** A person in the list. A working account needs no attention, so it has no status. */
export function UserRow({ user, companyName, onPress }) {
  const isWide = useIsWide();
  const badgeLabel = user.badge_code && t('users.badgeWithCode', { code: user.badge_code });
  const isWorking = user.active && user.sign_in_state === 'has_password';
  return (
    <ListRow
      leading={<Avatar name={user.display_name} />}
      title={user.display_name}
      subtitle={joinDetails(
        getRoleLabel(user.app_role),
        companyName,
        ...(isWide ? [user.email, badgeLabel] : []),
      )}
      trailing={isWorking ? undefined : <Badge {...getAccountLook(user)} />}
      onPress={onPress}
    />
  );
}
