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

/** Returns the instant at which the user pressed the button. */
export function getEventTime({ payload }) {
  return payload.clock_out ?? payload.updated_at;
}
