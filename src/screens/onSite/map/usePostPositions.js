import { useCallback, useRef, useState } from 'react';
import { getErrorMessage } from '../../../api/ApiError';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRuntime } from '../../../hooks/useRuntime';

/**
 * Returns `posts`, which show a move at once, and the stable `savePosition(postId, {map_x, map_y})`,
 * which resolves to whether the server took it. Saves run in order, so the last move wins.
 */
export function usePostPositions(projectPosts) {
  const { api, cache } = useRuntime();
  const { showSnackbar } = useFeedback();
  const [moveByPostId, setMoveByPostId] = useState({});
  const lastSaveRef = useRef(Promise.resolve());

  const savePosition = useCallback(
    (postId, position) => {
      const replaceMove = (move) =>
        setMoveByPostId((moves) =>
          moves[postId]?.position === position ? { ...moves, [postId]: move } : moves,
        );

      async function sendPosition() {
        try {
          await api.patch('/posts/{id}', { path: { id: postId }, body: position });
          replaceMove({ position, isSaved: true });
          cache.invalidateReads(['project']);
          return true;
        } catch (error) {
          replaceMove(undefined);
          showSnackbar(getErrorMessage(error));
          return false;
        }
      }

      setMoveByPostId((moves) => ({ ...moves, [postId]: { position, isSaved: false } }));
      lastSaveRef.current = lastSaveRef.current.then(sendPosition);
      return lastSaveRef.current;
    },
    [api, cache, showSnackbar],
  );

  // A saved move applies until the server reports a new position: its own, or a colleague's.
  const [lastPosts, setLastPosts] = useState(projectPosts);
  if (lastPosts !== projectPosts) {
    const formatPosition = (posts, postId) => {
      const post = posts.find(({ id }) => id === postId);
      return `${post?.map_x},${post?.map_y}`;
    };
    const isOutdated = ([postId, move]) =>
      move?.isSaved && formatPosition(lastPosts, postId) !== formatPosition(projectPosts, postId);
    setLastPosts(projectPosts);
    setMoveByPostId(
      Object.fromEntries(Object.entries(moveByPostId).filter((entry) => !isOutdated(entry))),
    );
  }

  const posts = projectPosts.map((post) => ({ ...post, ...moveByPostId[post.id]?.position }));
  return { posts, savePosition };
}

export function isPositioned(post) {
  return typeof post.map_x === 'number' && typeof post.map_y === 'number';
}
