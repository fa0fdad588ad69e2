import { MINUTE_MS } from '../utils/duration';

const RETRY_INTERVAL_MS = MINUTE_MS;
const PERMANENT_REFUSAL_CODES = ['not_found', 'too_large', 'unsupported_image'];

/**
 * Uploads clock photos apart from the times, so that a slow or failed upload holds no time back.
 * Each finished upload becomes an outbox record that attaches its key to the entry.
 */
export function createPhotoUpload({ session, outbox, clockSync, photos }) {
  let isRunning = false;

  function findNextPhoto() {
    const userId = session.store.getState().user?.id;
    return outbox.store.getState().photos.find((photo) => photo.ownerId === userId);
  }

  /** Resolves to the media key, or to null when no retry can succeed. */
  async function uploadFile({ photoName, payload }) {
    const file = await photos.loadPhoto(photoName);
    if (!file) return null;
    try {
      const fields = { project_id: payload.project_id, purpose: 'clock_photo' };
      return (await session.api.upload('/media', { fields, file })).key;
    } catch (error) {
      if (PERMANENT_REFUSAL_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  async function uploadPhoto(photo) {
    const key = await uploadFile(photo);
    if (key) {
      const payload = { ...photo.payload, photo_key: key, updated_at: new Date().toISOString() };
      await outbox.enqueueRecord({ ...photo, payload });
      clockSync.sendRecords();
    }
    await outbox.removePhoto(photo);
    await photos.deletePhoto(photo.photoName);
  }

  /** Never rejects. */
  async function uploadPhotos() {
    if (isRunning) return;
    isRunning = true;
    try {
      for (let photo = findNextPhoto(); photo; photo = findNextPhoto()) await uploadPhoto(photo);
    } catch {
      // The photo stays queued for the timer or the network's return.
    } finally {
      isRunning = false;
    }
  }

  return {
    uploadPhotos,

    /** Returns the function that stops it. */
    startTimer() {
      const timer = setInterval(uploadPhotos, RETRY_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
