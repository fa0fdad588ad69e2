import { useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { t } from '../../i18n';
import { MINUTE_MS } from '../../utils/duration';
import { useAttachPhoto } from './useAttachPhoto';
import { useDoubleClockIn } from './useDoubleClockIn';
import { useGuardedRecording } from './useGuardedRecording';

const QUICK_CLOCK_OUT_MS = MINUTE_MS;

const getCurrentInstant = () => new Date().toISOString();

/** Returns the actions of the Clock screen for `clock`, a result of useClockState. */
export function useClockActions(clock) {
  const { openEntry, breakEntry, setBreakEntryId } = clock;
  const { askConfirmation, showSnackbar } = useFeedback();
  const { saveRecord, lastRecord, ...recording } = useGuardedRecording();
  const { showDoubleClockIn, ...refusal } = useDoubleClockIn(lastRecord, openEntry);
  const attachPhoto = useAttachPhoto();
  // The choices for the next clock-in.
  const [chosenPostId, setChosenPostId] = useState(null);
  const [photoUri, setPhotoUri] = useState(null);

  async function saveClockIn(fields) {
    const record = await saveRecord({
      clock_in: getCurrentInstant(),
      shift_id: breakEntry?.shift_id,
      post_id: chosenPostId ?? breakEntry?.post_id,
      ...fields,
    });
    if (!record) return;
    setChosenPostId(null);
    setPhotoUri(null);
    if (photoUri) await attachPhoto(record.payload, photoUri);
  }

  // With shift and post, the server can create the entry when it refused the clock-in.
  const getOpenEntryFields = () => ({
    id: openEntry.id,
    clock_in: openEntry.clock_in,
    shift_id: openEntry.shift_id,
    post_id: openEntry.post_id,
  });

  function confirmClockOut() {
    const confirmLabel = t('clock.confirmClockOut');
    if (!openEntry) {
      const message = t('clock.loneClockOutMessage');
      return askConfirmation({ title: t('clock.loneClockOutTitle'), message, confirmLabel });
    }
    if (Math.abs(Date.now() - Date.parse(openEntry.clock_in)) >= QUICK_CLOCK_OUT_MS) return true;
    return askConfirmation({
      title: t('clock.quickClockOutTitle'),
      message: t('clock.quickClockOutMessage'),
      cancelLabel: t('clock.stayClockedIn'),
      confirmLabel,
    });
  }

  async function saveClockOut({ isBreak }) {
    const clockOut = getCurrentInstant();
    if (!(await confirmClockOut())) return;
    const record = await saveRecord({
      ...(openEntry && getOpenEntryFields()),
      clock_out: clockOut,
    });
    if (!record) return;
    setBreakEntryId(isBreak ? record.payload.id : null);
    if (!isBreak) showSnackbar(t('clock.clockedOut'));
  }

  return {
    ...recording,
    ...refusal,
    chosenPostId,
    photoUri,

    async clockIn() {
      if (!openEntry) return saveClockIn();
      showDoubleClockIn();
      // The message disappears when the entry turns out to have ended.
      return clock.query.refetch();
    },

    /** Clocks in past the double clock-in message, and ends the open entry when it is overdue. */
    clockInAnyway() {
      const id = refusal.doubleClockIn.refusedRecord?.payload.id;
      refusal.dismissDoubleClockIn();
      return saveClockIn(clock.isOverdue ? { id, ends_open_entry: true } : {});
    },

    clockOut: () => saveClockOut({ isBreak: false }),
    startBreak: () => saveClockOut({ isBreak: true }),
    finishAfterBreak: () => setBreakEntryId(null),

    async changePost(postId) {
      if (!openEntry) setChosenPostId(postId);
      else if (postId !== openEntry.post_id) {
        await saveRecord({ ...getOpenEntryFields(), post_id: postId }, { isPostChange: true });
      }
    },

    async changePhoto(uri) {
      if (!openEntry) setPhotoUri(uri);
      else if (uri && (await attachPhoto(openEntry, uri))) showSnackbar(t('clock.photo.saved'));
    },
  };
}
