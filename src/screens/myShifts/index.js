import { t } from '../../i18n';
import { ReminderScheduler } from './ReminderScheduler';

const permissions = ['clock.self'];

export const myShiftsFeature = {
  screens: [
    {
      name: 'MyShifts',
      path: 'my-shifts',
      getComponent: () => require('./MyShiftsScreen').MyShiftsScreen,
      permissions,
      tab: { title: t('myShifts.title'), icon: 'calendar-account', audience: 'crew' },
    },
    {
      name: 'MyBadge',
      path: 'my-badge',
      getComponent: () => require('./BadgeScreen').BadgeScreen,
      permissions,
    },
    {
      name: 'CalendarFeed',
      path: 'calendar',
      getComponent: () => require('./CalendarFeedScreen').CalendarFeedScreen,
      permissions,
    },
  ],
  menuItems: [
    {
      section: 'work',
      title: t('myShifts.title'),
      icon: 'calendar-account-outline',
      route: 'MyShifts',
      permissions,
      audience: 'staff',
    },
    {
      section: 'account',
      title: t('myShifts.calendar.title'),
      subtitle: t('myShifts.calendar.menuSubtitle'),
      icon: 'calendar-sync-outline',
      route: 'CalendarFeed',
      permissions,
    },
  ],
  Overlay: ReminderScheduler,
};
