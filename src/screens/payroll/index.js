import { t } from '../../i18n';
import { ExportScreen } from './ExportScreen';

const permissions = ['hours.export'];

export const payrollFeature = {
  screens: [{ name: 'Export', path: 'export', component: ExportScreen, permissions }],
  menuItems: [
    {
      section: 'project',
      title: t('payroll.title'),
      subtitle: t('payroll.menuSubtitle'),
      icon: 'tray-arrow-up',
      route: 'Export',
      permissions,
    },
  ],
};
