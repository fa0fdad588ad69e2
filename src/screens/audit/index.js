import { t } from '../../i18n';
import { AuditLogScreen } from './AuditLogScreen';

const permissions = ['audit.view'];

export const auditFeature = {
  screens: [{ name: 'AuditLog', path: 'audit', component: AuditLogScreen, permissions }],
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
