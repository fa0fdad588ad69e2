import { t } from '../i18n';
import { getAudience } from '../utils/permissions';
import { listAllowedEntries, listFeatureEntries } from './features';
import { MoreScreen } from './MoreScreen';

const MORE_TAB = {
  name: 'More',
  path: 'more',
  getComponent: () => MoreScreen,
  tab: { title: t('common.more'), icon: 'dots-horizontal-circle' },
};

const isTabOf = (user, screen) => screen.tab?.audience === getAudience(user);

export function listTabs(user) {
  return [
    ...listAllowedEntries('screens', user).filter((screen) => isTabOf(user, screen)),
    MORE_TAB,
  ];
}

export function listStackScreens(user) {
  return listAllowedEntries('screens', user).filter((screen) => !isTabOf(user, screen));
}

function mapPaths(screens) {
  return Object.fromEntries(
    screens.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

/** Returns React Navigation's linking configuration: each screen's address under /app/. */
export function createLinking(user) {
  const screens = user
    ? {
        Home: { screens: mapPaths(listTabs(user)) },
        ...mapPaths(listStackScreens(user)),
        ...mapPaths(listFeatureEntries('kioskScreens')),
      }
    : mapPaths(listFeatureEntries('signedOutScreens'));
  return {
    prefixes: ['tentpole://'],
    config: { path: 'app', initialRouteName: user ? 'Home' : 'SignIn', screens },
  };
}
