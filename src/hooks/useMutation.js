import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/ApiError';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/**
 * Runs a write, `send(api, ...mutateArguments)`, and then refetches the visible reads. A press
 * while the write is running is ignored. Returns `{mutate, isPending, error, errorMessage}`;
 * `mutate` never rejects.
 *
 * @param options `onSuccess(result, ...mutateArguments)`. `onError(error)` replaces the default,
 *   a snackbar with the server's message. `showsErrorSnackbar: false` only drops that default, for
 *   a caller that renders `errorMessage`.
 */
export function useMutation(send, { onSuccess, onError, showsErrorSnackbar = true } = {}) {
  const { api, cache } = useRuntime();
  const { showSnackbar } = useFeedback();
  const [state, setState] = useState({ isPending: false, error: null });
  const isRunningRef = useRef(false);

  async function mutate(...mutateArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    let result;
    try {
      result = await send(api, ...mutateArguments);
    } catch (error) {
      setState({ isPending: false, error });
      if (onError) onError(error);
      else if (showsErrorSnackbar) showSnackbar(getErrorMessage(error));
      return;
    } finally {
      isRunningRef.current = false;
      cache.invalidateReads();
    }
    setState({ isPending: false, error: null });
    await onSuccess?.(result, ...mutateArguments);
  }

  return { mutate, ...state, errorMessage: state.error && getErrorMessage(state.error) };
}
