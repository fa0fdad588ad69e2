import { useCallback, useEffect, useRef } from 'react';
import { useFeedback } from '../../../hooks/useFeedback';
import { t } from '../../../i18n';
import { isPositioned } from './usePostPositions';

/** Returns a stable function that saves a position and offers to undo it. */
export function useUndoableMove(posts, savePosition) {
  const { showSnackbar } = useFeedback();
  const postsRef = useRef(posts);
  useEffect(() => {
    postsRef.current = posts;
  });

  return useCallback(
    async (postId, position) => {
      const { name, map_x = null, map_y = null } = postsRef.current.find(({ id }) => id === postId);
      if (!(await savePosition(postId, position))) return;
      showSnackbar(
        t(isPositioned(position) ? 'onSite.map.moved' : 'onSite.map.takenOff', { name }),
        {
          actionLabel: t('common.undo'),
          onAction: () => savePosition(postId, { map_x, map_y }),
        },
      );
    },
    [savePosition, showSnackbar],
  );
}
