import { t } from '../../i18n';

export const planningFeature = {
  screens: [
    {
      name: 'Planning',
      path: 'planning',
      getComponent: () => require('./board/PlanningScreen').PlanningScreen,
      permissions: ['schedule.view'],
      tab: { title: t('planning.title'), icon: 'calendar-month', audience: 'staff' },
    },
    {
      name: 'ShiftEditor',
      path: 'planning/shift',
      getComponent: () => require('./editor/ShiftEditorScreen').ShiftEditorScreen,
      permissions: ['schedule.edit'],
    },
    {
      name: 'Staffing',
      path: 'planning/staffing/:shiftId',
      getComponent: () => require('./staffing/StaffingScreen').StaffingScreen,
      permissions: ['schedule.view'],
      isSheet: true,
    },
    {
      name: 'CopyDay',
      path: 'planning/copy-day',
      getComponent: () => require('./bulk/CopyDayScreen').CopyDayScreen,
      permissions: ['schedule.edit'],
    },
    {
      name: 'FinalizeDay',
      path: 'planning/finalize-day',
      getComponent: () => require('./bulk/FinalizeDayScreen').FinalizeDayScreen,
      permissions: ['schedule.finalize'],
    },
    {
      name: 'MoveShow',
      path: 'planning/move-show',
      getComponent: () => require('./bulk/MoveShowScreen').MoveShowScreen,
      permissions: ['schedule.edit'],
    },
  ],
};
