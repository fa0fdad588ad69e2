import { t } from '../../i18n';

const permissions = ['hours.export'];

export const payrollFeature = {
  screens: [
    {
      name: 'Export',
      path: 'export',
      getComponent: () => require('./ExportScreen').ExportScreen,
      permissions,
    },
  ],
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
