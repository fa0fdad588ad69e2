import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCachedRead } from '../../../hooks/useCachedRead';
import { useMutation } from '../../../hooks/useMutation';
import { useRuntime } from '../../../hooks/useRuntime';

export function isApplied(item) {
  return item.outcome === 'applied';
}

export function countApplied(result) {
  return result?.items.filter(isApplied).length ?? 0;
}

/**
 * Previews the POST of `request`, `{path, body}`, as a dry run; a null `request` has no preview.
 * `applyChange` sends it for real, calls `onApplied(result)` and leaves the screen.
 */
export function useBulkChange(pathTemplate, request, onApplied) {
  const navigation = useNavigation();
  const { api } = useRuntime();
  const requestJson = JSON.stringify(request);
  const loadPreview = useCallback(() => {
    const { path, body } = JSON.parse(requestJson);
    return api.post(pathTemplate, { path, body: { ...body, dry_run: true } });
  }, [api, pathTemplate, requestJson]);
  const preview = useCachedRead(`preview:${pathTemplate}${requestJson}`, loadPreview, {
    topics: ['schedule'],
    isEnabled: request !== null,
  });

  const { mutate, isPending, errorMessage } = useMutation(() => api.post(pathTemplate, request), {
    showsErrorSnackbar: false,
    onSuccess(result) {
      onApplied(result);
      navigation.goBack();
    },
  });

  return {
    preview: request && preview,
    applyChange: mutate,
    isPending,
    errorMessage,
  };
}
