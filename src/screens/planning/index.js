import { t } from '../../i18n';
import { PlanningScreen } from './board/PlanningScreen';
import { CopyDayScreen } from './bulk/CopyDayScreen';
import { FinalizeDayScreen } from './bulk/FinalizeDayScreen';
import { MoveShowScreen } from './bulk/MoveShowScreen';
import { ShiftEditorScreen } from './editor/ShiftEditorScreen';
import { StaffingScreen } from './staffing/StaffingScreen';

export const planningFeature = {
  screens: [
    {
      name: 'Planning',
      path: 'planning',
      component: PlanningScreen,
      permissions: ['schedule.view'],
      tab: { title: t('planning.title'), icon: 'calendar-month', audience: 'staff' },
    },
    {
      name: 'ShiftEditor',
      path: 'planning/shift',
      component: ShiftEditorScreen,
      permissions: ['schedule.edit'],
    },
    {
      name: 'Staffing',
      path: 'planning/staffing/:shiftId',
      component: StaffingScreen,
      permissions: ['schedule.view'],
      isSheet: true,
    },
    {
      name: 'CopyDay',
      path: 'planning/copy-day',
      component: CopyDayScreen,
      permissions: ['schedule.edit'],
    },
    {
      name: 'FinalizeDay',
      path: 'planning/finalize-day',
      component: FinalizeDayScreen,
      permissions: ['schedule.finalize'],
    },
    {
      name: 'MoveShow',
      path: 'planning/move-show',
      component: MoveShowScreen,
      permissions: ['schedule.edit'],
    },
  ],
};
