import { auditFeature } from '../screens/audit';
import { clockFeature } from '../screens/clock';
import { hoursFeature } from '../screens/hours';
import { kioskFeature } from '../screens/kiosk';
import { myShiftsFeature } from '../screens/myShifts';
import { onSiteFeature } from '../screens/onSite';
import { openShiftsFeature } from '../screens/openShifts';
import { payrollFeature } from '../screens/payroll';
import { planningFeature } from '../screens/planning';
import { practiceFeature } from '../screens/practice';
import { projectsFeature } from '../screens/projects';
import { proposalsFeature } from '../screens/proposals';
import { settingsFeature } from '../screens/settings';
import { setupFeature } from '../screens/setup';
import { signInFeature } from '../screens/signIn';
import { usersFeature } from '../screens/users';
import { getAudience, hasPermission } from '../utils/permissions';

/**
 * What each directory of src/screens/ adds to the app, in display order. Every key is optional.
 *
 * - `screens`: stack screens `{name, path, getComponent, permissions, isSheet, worksWithoutProject}`.
 *   `getComponent` requires the screen's module, so start-up evaluates only the first screen.
 *   With `tab: {title, icon, audience}`, it is a tab for that audience ('crew' or 'staff') and a
 *   stack screen for the other.
 * - `signedOutScreens`, `kioskScreens`: the stacks of those two modes; the first screen opens.
 * - `menuItems`: rows of More, `{section, title, subtitle, icon, route, permissions, audience}`.
 *   `Trailing` is a component that replaces the row's chevron.
 * - `Overlay`: a component mounted above the screens while a user is signed in, for banners and
 *   background work. useProject() is null there until a project is open.
 */
const features = [
  signInFeature,
  projectsFeature,
  myShiftsFeature,
  clockFeature,
  planningFeature,
  onSiteFeature,
  openShiftsFeature,
  hoursFeature,
  payrollFeature,
  kioskFeature,
  setupFeature,
  proposalsFeature,
  auditFeature,
  usersFeature,
  practiceFeature,
  settingsFeature,
];

/** Returns every feature's entries under `key`. */
export function listFeatureEntries(key) {
  return features.flatMap((feature) => feature[key] ?? []);
}

/** Returns the entries under `key` that `user` may open. */
export function listAllowedEntries(key, user) {
  return listFeatureEntries(key).filter(
    ({ permissions, audience }) =>
      (!permissions || hasPermission(user, ...permissions)) &&
      (!audience || audience === getAudience(user)),
  );
}
