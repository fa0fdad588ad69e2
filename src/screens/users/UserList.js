import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { PersonCell } from '../../components/PersonCell';
import { TableHeader, TableRow } from '../../components/Table';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { getAccountAppearance, getRoleLabel } from './accountOptions';

// Below this width, at normal text size, an avatar and a status leave too little for the name.
const AVATAR_MIN_WIDTH = 350;

const COLUMNS = [
  { name: 'display_name', style: { flex: 3 } },
  { name: 'app_role', style: { width: 132 } },
  { name: 'company', style: { flex: 2 } },
  { name: 'email', style: { flex: 3 } },
  { name: 'badge_code', style: { width: 104 } },
  { name: 'status', style: { width: 120 } },
].map((column) => ({ ...column, label: t(`users.fields.${column.name}`) }));

/**
 * The people of `query` as rows, or as a table in a wide window. A company belongs to a project, so
 * the list of the whole organization has no `companyById`.
 */
export function UserList({ query, companyById }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const columns = COLUMNS.filter(({ name }) => companyById || name !== 'company');

  function renderUser({ item: user, index }) {
    const companyName = companyById?.get(user.company_id)?.name;
    const openUser = () => navigation.navigate('User', { userId: user.id });
    return (
      <CardSegment isFirst={!isWide && index === 0} isLast={index === query.items.length - 1}>
        {isWide ? (
          <TableRow columns={columns} cells={createCells(user, companyName)} onPress={openUser} />
        ) : (
          <UserRow user={user} companyName={companyName} onPress={openUser} />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      {isWide && <TableHeader columns={columns} />}
      <PagedList query={query} renderItem={renderUser} />
    </>
  );
}

function createCells(user, companyName) {
  const renderText = (text, textProps) => (
    <Text variant="small" color="onSurfaceVariant" numberOfLines={1} {...textProps}>
      {text || '–'}
    </Text>
  );
  return {
    display_name: <PersonCell name={user.display_name} />,
    app_role: renderText(getRoleLabel(user.app_role), { color: 'onSurface' }),
    company: renderText(companyName ?? t('common.noCompany')),
    email: renderText(user.email),
    badge_code: renderText(user.badge_code, { tabular: true }),
    status: <Badge {...getAccountAppearance(user)} />,
  };
}

/** An account that can sign in needs no attention, so its row has no status. */
function UserRow({ user, companyName, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const canSignIn = user.active && user.sign_in_state === 'has_password';
  return (
    <ListRow
      leading={width / fontScale >= AVATAR_MIN_WIDTH && <Avatar name={user.display_name} />}
      title={user.display_name}
      subtitle={joinDetails(getRoleLabel(user.app_role), companyName)}
      trailing={canSignIn ? undefined : <Badge {...getAccountAppearance(user)} />}
      onPress={onPress}
    />
  );
}
