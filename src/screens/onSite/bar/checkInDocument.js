import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatTime, formatZoneName } from '../../../utils/projectTime';
import { getCompanyName } from '../presenceText';
import { isExpectedGroup } from './checkInList';

/** Returns the print document of the crew that useBarView shows, in name order. */
export function createCheckInDocument({ post, day, show, groups }, projectValue) {
  const { project, timeZone } = projectValue;
  const formatOptionalTime = (instant) => (instant ? formatTime(instant, timeZone) : '');
  const describeStatus = (member, groupName) => {
    const time = { present: member.arrived_at, clocked_out: member.left_at }[groupName];
    return isExpectedGroup(groupName)
      ? ''
      : joinDetails(t(`onSite.bar.groups.${groupName}`), formatOptionalTime(time));
  };
  const rows = Object.entries(groups)
    .flatMap(([groupName, members]) =>
      members.map((member) => [
        member.display_name,
        getCompanyName(member.company_id, projectValue),
        member.due_at ? formatTime(member.due_at, timeZone) : t('onSite.person.walkIn'),
        describeStatus(member, groupName),
        '',
      ]),
    )
    .sort(([firstName], [secondName]) => firstName.localeCompare(secondName));
  const columns = ['name', 'company', 'due', 'status', 'signature'].map((name) => ({
    label: t(`onSite.columns.${name}`),
  }));

  return {
    title: t('onSite.bar.printTitle', { post: post.name }),
    subtitle: joinDetails(project.name, formatDay(day), show?.name, formatZoneName(timeZone)),
    sections: [{ columns, rows }],
  };
}
