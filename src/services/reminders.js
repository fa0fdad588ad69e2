// iOS keeps the 64 earliest notifications of an app and drops the rest.
const MAX_SCHEDULED_COUNT = 64;

/** Keeps the system's scheduled notifications equal to the reminders that the app computed. */
export function createReminders({ notifications }) {
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(update) {
    if (!notifications.isSupported) return lastUpdate;
    // A reminder that the system refuses must not disturb clocking; the next update retries it.
    lastUpdate = lastUpdate.then(update).catch(() => {});
    return lastUpdate;
  }

  async function replaceGroup(groupId, reminders) {
    const prefix = `${groupId}:`;
    const scheduledIds = await notifications.listScheduledIds();
    const ownIds = scheduledIds.filter((id) => id.startsWith(prefix));
    const freeCount = MAX_SCHEDULED_COUNT - (scheduledIds.length - ownIds.length);
    const earliest = reminders
      .filter((reminder) => reminder.time > Date.now())
      .sort((first, second) => first.time - second.time)
      .slice(0, Math.max(0, freeCount))
      .map((reminder) => ({ ...reminder, id: prefix + reminder.id }));

    for (const id of ownIds) {
      if (!earliest.some((reminder) => reminder.id === id)) {
        await notifications.cancelNotification(id);
      }
    }
    for (const reminder of earliest) await notifications.scheduleNotification(reminder);
  }

  return {
    /** Replaces the reminders, each `{id, time, title, body}`, of one group, such as a project. */
    replaceReminders: (groupId, reminders) => enqueueUpdate(() => replaceGroup(groupId, reminders)),
    clearReminders: () => enqueueUpdate(() => notifications.clearNotifications()),
  };
}
