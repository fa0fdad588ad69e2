import { getErrorMessage } from '../api/ApiError';
import { useMutation } from './useMutation';

/**
 * Validates a react-hook-form `form` and runs `send(api, values)`. A refusal keeps the form: it
 * appears beside its field when the form has one of that name, and otherwise as `errorMessage`.
 */
export function useFormSubmit(form, send, { onSuccess } = {}) {
  const listFieldErrors = (error) =>
    Object.entries(error.fields ?? {}).filter(([name]) => name in form.getValues());

  const { mutate, isPending, error } = useMutation(send, {
    onSuccess,
    onError: (refusal) =>
      listFieldErrors(refusal).forEach(([name, message]) => form.setError(name, { message })),
  });

  return {
    submit: form.handleSubmit((values) => mutate(values)),
    isPending,
    error,
    errorMessage: error && listFieldErrors(error).length === 0 ? getErrorMessage(error) : null,
  };
}
