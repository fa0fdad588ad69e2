import { t } from '../../i18n';

const permissions = ['audit.view'];

export const auditFeature = {
  screens: [
    {
      name: 'AuditLog',
      path: 'audit',
      getComponent: () => require('./AuditLogScreen').AuditLogScreen,
      permissions,
    },
  ],
  menuItems: [
    {
      section: 'project',
      title: t('audit.title'),
      subtitle: t('audit.menuSubtitle'),
      icon: 'history',
      route: 'AuditLog',
      permissions,
    },
  ],
};
