/** Proposing or applying a whole festival writes tens of thousands of rows. */
export const PROPOSAL_TIMEOUT_MS = 120_000;
