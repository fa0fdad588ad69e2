import { t } from '../../i18n';
import { AddEntryScreen } from './entry/AddEntryScreen';
import { ClockEventScreen } from './entry/ClockEventScreen';
import { TimeEntryScreen } from './entry/TimeEntryScreen';
import { HoursScreen } from './list/HoursScreen';

export const hoursFeature = {
  screens: [
    {
      name: 'Hours',
      path: 'hours',
      component: HoursScreen,
      permissions: ['hours.view'],
      tab: { title: t('hours.title'), icon: 'clipboard-clock', audience: 'staff' },
    },
    {
      name: 'TimeEntry',
      path: 'hours/entries/:entryId',
      component: TimeEntryScreen,
      permissions: ['hours.view'],
      isSheet: true,
    },
    {
      name: 'ClockEvent',
      path: 'hours/taps/:eventId',
      component: ClockEventScreen,
      permissions: ['hours.view'],
      isSheet: true,
    },
    {
      name: 'AddTimeEntry',
      path: 'hours/add',
      component: AddEntryScreen,
      permissions: ['hours.correct'],
      isSheet: true,
    },
  ],
};
