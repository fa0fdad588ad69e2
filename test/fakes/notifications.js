/** `scheduledById` holds the pending notifications; `isPermissionGranted` answers the prompt. */
export function createFakeNotifications() {
  const scheduledById = new Map();
  const notifications = {
    scheduledById,
    isPermissionGranted: true,
    isSupported: true,
    requestPermission: jest.fn(async () => notifications.isPermissionGranted),
    openSettings: jest.fn(),
    listScheduledIds: async () => [...scheduledById.keys()],
    scheduleNotification: async (notification) =>
      void scheduledById.set(notification.id, notification),
    cancelNotification: async (id) => void scheduledById.delete(id),
    clearNotifications: async () => scheduledById.clear(),
  };
  return notifications;
}
