import { t } from '../../i18n';

export const hoursFeature = {
  screens: [
    {
      name: 'Hours',
      path: 'hours',
      getComponent: () => require('./list/HoursScreen').HoursScreen,
      permissions: ['hours.view'],
      tab: { title: t('hours.title'), icon: 'clipboard-clock', audience: 'staff' },
    },
    {
      name: 'TimeEntry',
      path: 'hours/entries/:entryId',
      getComponent: () => require('./entry/TimeEntryScreen').TimeEntryScreen,
      permissions: ['hours.view'],
      isSheet: true,
    },
    {
      name: 'ClockEvent',
      path: 'hours/taps/:eventId',
      getComponent: () => require('./entry/ClockEventScreen').ClockEventScreen,
      permissions: ['hours.view'],
      isSheet: true,
    },
    {
      name: 'AddTimeEntry',
      path: 'hours/add',
      getComponent: () => require('./entry/AddEntryScreen').AddEntryScreen,
      permissions: ['hours.correct'],
      isSheet: true,
    },
  ],
};
