import { createContext, use } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns `showSnackbar(message, {actionLabel, onAction})`, and
 * `askConfirmation({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves to
 * the user's answer.
 */
export function useFeedback() {
  return use(FeedbackContext);
}
