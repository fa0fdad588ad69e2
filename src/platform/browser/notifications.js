/** A closed browser tab cannot notify without a push service, so browsers have no reminders. */
export const notifications = { isSupported: false };
