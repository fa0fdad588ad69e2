/** The icon and tone of each status. Its word is `common.statuses.<name>`. */
export const statuses = {
  open: { icon: 'circle-outline', tone: 'error' },
  partial: { icon: 'circle-half-full', tone: 'warning' },
  finalized: { icon: 'check-circle', tone: 'success' },
  planned: { icon: 'calendar-blank-outline', tone: 'primary' },
  working: { icon: 'clock-fast', tone: 'primary' },
  inReview: { icon: 'timer-sand', tone: 'neutral' },
  approved: { icon: 'check-decagram', tone: 'success' },
  corrected: { icon: 'pencil', tone: 'primary' },
  rejected: { icon: 'close-circle', tone: 'error' },
  noClockOut: { icon: 'alert-circle', tone: 'error' },
  overlong: { icon: 'alert', tone: 'error' },
  late: { icon: 'clock-outline', tone: 'warning' },
  coming: { icon: 'walk', tone: 'primary' },
  checkedIn: { icon: 'account-check', tone: 'success' },
  noShow: { icon: 'account-off', tone: 'error' },
  short: { icon: 'account-alert', tone: 'error' },
  pendingSync: { icon: 'cloud-upload-outline', tone: 'warning' },
};

/** Maps a time entry's `status` to a name in `statuses`. */
export const statusByEntryStatus = {
  pending_sync: 'pendingSync',
  open: 'working',
  closed: 'inReview',
  corrected: 'corrected',
  approved: 'approved',
  rejected: 'rejected',
};
