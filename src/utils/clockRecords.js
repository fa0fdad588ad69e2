const REFUSED_OUTCOMES = ['invalid', 'conflict', 'unmatched'];

/** Returns whether an outbox record only attaches a photo to an entry, and so holds no time. */
export function isPhotoRecord({ payload }) {
  return Boolean(payload.photo_key);
}

/** Returns whether the server answered a record without counting its time. */
export function isRefusedRecord(record) {
  const { answer } = record;
  if (!answer || isPhotoRecord(record)) return false;
  return REFUSED_OUTCOMES.includes(answer.outcome) || Boolean(answer.needs_review);
}

/** Returns what a record stands for, as `action`, and the `time` at which the user did it. */
export function describeRecord(record) {
  const { payload, details } = record;
  if (payload.kind === 'check_in_undo') return { action: 'checkInUndo', time: payload.updated_at };
  if (payload.kind === 'check_in') return { action: 'checkIn', time: payload.clock_in };
  if (isPhotoRecord(record)) return { action: 'photo', time: payload.clock_in };
  if (details.isPostChange) return { action: 'postChange', time: payload.updated_at };
  if (payload.clock_out) return { action: 'clockOut', time: payload.clock_out };
  return { action: 'clockIn', time: payload.clock_in };
}
