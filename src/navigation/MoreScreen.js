import { Fragment } from 'react';
import { Avatar } from '../components/Avatar';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Screen, ScrollContent } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { useProject } from '../hooks/useProject';
import { useUser } from '../hooks/useUser';
import { t } from '../i18n';
import { joinDetails } from '../utils/joinDetails';
import { listAllowedEntries } from './features';
import { ScreenHeader } from './ScreenHeader';

const SECTIONS = ['work', 'project', 'setup', 'organization', 'account'];

/** Lists the menu items of every feature that the user may open. */
export function MoreScreen({ navigation }) {
  const user = useUser();
  const isPractice = useProject().project.is_practice;
  // The organization's screens change real accounts, so a practice project does not offer them.
  const menuItems = listAllowedEntries('menuItems', user).filter(
    ({ section }) => !isPractice || section !== 'organization',
  );
  const sections = SECTIONS.map((name) => ({
    name,
    items: menuItems.filter((item) => item.section === name),
  })).filter(({ items }) => items.length > 0);

  return (
    <Screen header={<ScreenHeader title={t('common.more')} />}>
      <ScrollContent gap="sm">
        <Card>
          <ListRow
            leading={<Avatar name={user.display_name} size={48} tone="primary" />}
            title={user.display_name}
            subtitle={joinDetails(t(`common.appRoles.${user.app_role}`), user.organization_name)}
          />
        </Card>
        {sections.map(({ name, items }) => (
          <Fragment key={name}>
            <SectionHeader title={t(`common.menuSections.${name}`)} />
            <Card divided>
              {items.map(({ route, icon, title, subtitle, Trailing }) => (
                <ListRow
                  key={route}
                  {...{ icon, title, subtitle }}
                  trailing={Trailing && <Trailing />}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
