import { useEffect } from 'react';
import { useProject } from '../../hooks/useProject';
import { useRemindersEnabled } from '../../hooks/useRemindersEnabled';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';
import { isOpenEntry } from '../../utils/ownEntries';
import { formatTime } from '../../utils/projectTime';
import { useDescribeWork } from './useDescribeWork';
import { useOwnSchedule } from './useOwnSchedule';

const BEFORE_SHIFT_MS = HOUR_MS;
const AFTER_SHIFT_MS = 30 * MINUTE_MS;
const AFTER_UNPLANNED_CLOCK_IN_MS = 12 * HOUR_MS;

/** Keeps the open project's reminders in step with the user's shifts and taps. */
export function ReminderScheduler() {
  const { reminders } = useRuntime();
  const project = useProject()?.project;
  const [isEnabled] = useRemindersEnabled();

  useEffect(() => {
    if (!isEnabled) reminders.clearReminders();
  }, [reminders, isEnabled]);

  return isEnabled && project && !project.is_practice ? <ProjectReminders /> : null;
}

function ProjectReminders() {
  const { reminders } = useRuntime();
  const { project, projectId, timeZone } = useProject();
  const describeWork = useDescribeWork();
  const schedule = useOwnSchedule().data;

  function createShiftReminder(shift) {
    return {
      id: `shift:${shift.shift_id}`,
      time: Date.parse(shift.starts_at) - BEFORE_SHIFT_MS,
      title: t('myShifts.reminders.shiftTitle', { time: formatTime(shift.starts_at, timeZone) }),
      body: joinDetails(describeWork(shift), project.name),
    };
  }

  function createClockOutReminder(entry) {
    const shift = schedule.shifts.find((item) => item.shift_id === entry.shift_id);
    return {
      id: `clock-out:${entry.id}`,
      time: shift
        ? Date.parse(shift.ends_at) + AFTER_SHIFT_MS
        : Date.parse(entry.clock_in) + AFTER_UNPLANNED_CLOCK_IN_MS,
      title: t('myShifts.reminders.clockOutTitle'),
      body: t('myShifts.reminders.clockOutBody', { time: formatTime(entry.clock_in, timeZone) }),
    };
  }

  const isUnstarted = (shift) =>
    !schedule.entries.some((entry) => entry.shift_id === shift.shift_id);
  // As text, the list changes only when a reminder does, not with every refetch.
  const remindersJson =
    schedule &&
    JSON.stringify([
      ...schedule.shifts.filter(isUnstarted).map(createShiftReminder),
      ...schedule.entries.filter(isOpenEntry).map(createClockOutReminder),
    ]);

  useEffect(() => {
    if (remindersJson) reminders.replaceReminders(projectId, JSON.parse(remindersJson));
  }, [reminders, projectId, remindersJson]);

  return null;
}
