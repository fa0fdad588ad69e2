import { createFakeNotifications } from '../../test/fakes/notifications';
import { createReminders } from './reminders';

const createReminder = (hourOffset) => ({
  id: String(hourOffset),
  time: Date.now() + hourOffset * 3_600_000,
});

test('of 100 reminders the 64 earliest are scheduled', async () => {
  const notifications = createFakeNotifications();
  const latestFirst = Array.from({ length: 100 }, (_, index) => createReminder(100 - index));

  await createReminders({ notifications }).replaceReminders('project', latestFirst);

  const scheduledIds = await notifications.listScheduledIds();
  expect(scheduledIds).toHaveLength(64);
  expect(scheduledIds.at(-1)).toBe('project:64');
});

test('a reminder whose time has passed is not scheduled', async () => {
  const notifications = createFakeNotifications();

  await createReminders({ notifications }).replaceReminders('project', [createReminder(-1)]);

  expect(await notifications.listScheduledIds()).toEqual([]);
});

test("replacing one project's reminders keeps those of another", async () => {
  const notifications = createFakeNotifications();
  const reminders = createReminders({ notifications });
  await reminders.replaceReminders('first', [createReminder(1)]);
  await reminders.replaceReminders('second', [createReminder(2)]);

  await reminders.replaceReminders('second', []);

  expect(await notifications.listScheduledIds()).toEqual(['first:1']);
});
