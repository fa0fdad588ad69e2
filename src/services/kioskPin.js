import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MINUTE_MS } from '../utils/duration';

export const PIN_LENGTH = 4;

// No affordable count protects four digits against someone who can read the hash; the lockout
// and the keychain do. This count keeps a check quick on a phone without a JIT compiler.
const ITERATION_COUNT = 1000;
const FAILURES_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * MINUTE_MS;

function hashPin(pin, { salt, iterationCount }) {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount, dkLen: 32 }));
}

function getLockoutEnd(failureCount) {
  if (failureCount < FAILURES_BEFORE_LOCKOUT) return 0;
  const durationMs = FIRST_LOCKOUT_MS * 2 ** (failureCount - FAILURES_BEFORE_LOCKOUT);
  return Date.now() + Math.min(durationMs, MAX_LOCKOUT_MS);
}

/** The PIN that ends one user's kiosk mode on this device. Failed attempts are stored with it. */
export function createKioskPin({ secureStorage, createId }, userId) {
  const key = `kiosk.pin.${userId}`;
  const loadRecord = async () => JSON.parse(await secureStorage.getItem(key));
  const saveRecord = (record) => secureStorage.setItem(key, JSON.stringify(record));

  return {
    /** Resolves to `{isSet, lockedUntil}`. */
    async loadStatus() {
      const record = await loadRecord();
      return { isSet: record !== null, lockedUntil: record?.lockedUntil ?? 0 };
    },

    async setPin(pin) {
      const parameters = { salt: createId(), iterationCount: ITERATION_COUNT };
      const hash = hashPin(pin, parameters);
      await saveRecord({ ...parameters, hash, failureCount: 0, lockedUntil: 0 });
    },

    /** Resolves to whether `pin` is accepted; during a lockout none is. */
    async verifyPin(pin) {
      const record = await loadRecord();
      if (Date.now() < record.lockedUntil) return false;
      const isCorrect = hashPin(pin, record) === record.hash;
      const failureCount = isCorrect ? 0 : record.failureCount + 1;
      await saveRecord({ ...record, failureCount, lockedUntil: getLockoutEnd(failureCount) });
      return isCorrect;
    },

    removePin: () => secureStorage.removeItem(key),
  };
}
