import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { describeRecord } from '../../utils/clockRecords';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay, formatTime, getWallTime } from '../../utils/projectTime';

const ACTION_ICONS = {
  clockIn: 'login',
  clockOut: 'logout',
  checkIn: 'account-check-outline',
  checkInUndo: 'undo',
  postChange: 'map-marker-outline',
  photo: 'camera-outline',
};

function describeRefusal({ answer, details }) {
  const reason = answer.open_entry_clock_in
    ? t('clock.sync.alreadyClockedIn', {
        time: formatTime(answer.open_entry_clock_in, details.timeZone),
      })
    : t(`clock.sync.outcomes.${answer.outcome}`);
  return `${reason} ${t(answer.needs_review ? 'clock.sync.inReview' : 'clock.sync.notInReview')}`;
}

/** An outbox record with its person and project time, and the reason when it was refused. */
export function RecordRow({ record, trailing }) {
  const { personName, projectName, timeZone } = record.details;
  const { action, time: instant } = describeRecord(record);
  const { day, time } = getWallTime(instant, timeZone);
  const lines = [joinDetails(personName, formatDay(day), projectName)];
  if (record.answer) lines.push(describeRefusal(record));
  return (
    <ListRow
      icon={ACTION_ICONS[action]}
      title={t(`clock.records.${action}`, { time })}
      subtitle={lines.join('\n')}
      trailing={trailing}
    />
  );
}
