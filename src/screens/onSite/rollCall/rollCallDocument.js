import { t } from '../../../i18n';
import { formatDay, getWallTime } from '../../../utils/projectTime';

export function createRollCallDocument(
  { groups, grouping, safeIds, totalCount, fetchedAt },
  { project, timeZone },
) {
  const { day, time } = getWallTime(fetchedAt, timeZone);
  const columns = [
    { label: t('onSite.columns.name') },
    { label: t(grouping === 'company' ? 'onSite.map.post' : 'onSite.columns.company') },
    { label: t('onSite.columns.safe'), align: 'center' },
  ];
  return {
    title: t('onSite.rollCall.title'),
    subtitle: t('onSite.rollCall.printSubtitle', {
      project: project.name,
      day: formatDay(day),
      time,
      count: totalCount,
    }),
    sections: groups.map(({ title, people }) => ({
      heading: `${title} (${people.length})`,
      columns,
      rows: people.map(({ userId, name, detail }) => [
        name,
        detail,
        safeIds.has(userId) ? '☑' : '☐',
      ]),
    })),
  };
}
