import { t } from '../../i18n';
import { formatAge } from '../../utils/duration';

function describeKiosk({ display_name: name, last_sync_at: lastSyncAt, queue_length: count }, now) {
  const key = count > 0 ? 'payroll.kioskQueue' : 'payroll.kioskSilent';
  return t(key, { name, count, age: formatAge(lastSyncAt, now) });
}

/** Returns the reasons why an export could pay too much or too little, as Notice props. */
export function listExportWarnings(totals, unsyncedKiosks, now) {
  return [
    totals.exported_count > 0 && {
      icon: 'content-copy',
      title: t('payroll.exportedBefore', { count: totals.exported_count }),
      message: t('payroll.exportedBeforeHint'),
    },
    totals.changed_count > 0 && {
      icon: 'pencil',
      title: t('payroll.changedSince', { count: totals.changed_count }),
      message: t('payroll.changedSinceHint'),
    },
    unsyncedKiosks.length > 0 && {
      icon: 'cloud-alert-outline',
      title: t('payroll.unsyncedKiosks', { count: unsyncedKiosks.length }),
      message: unsyncedKiosks.map((kiosk) => describeKiosk(kiosk, now)).join('\n'),
    },
  ].filter(Boolean);
}
