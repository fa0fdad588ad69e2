/** A clock photo is a JPEG of about 100 kB, which uploads on a weak connection. */
export const photoFormat = { maxSide: 1024, quality: 0.7 };
