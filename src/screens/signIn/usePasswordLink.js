import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';

// Signing in mounts a new stack from the address, which may still be that of the link.
let usedToken = null;

export function markLinkUsed(token) {
  usedToken = token;
}

async function loadLink(publicApi) {
  const token = (await Linking.getInitialURL())?.split('#')[1] ?? '';
  if (token === usedToken) return { wasJustUsed: true };
  try {
    return { data: { ...(await publicApi.post('/auth/check-link', { body: { token } })), token } };
  } catch (error) {
    return { error };
  }
}

/** Checks the token in the fragment of the opened address. The result suits QueryState. */
export function usePasswordLink() {
  const { publicApi } = useRuntime().session;
  const [result, setResult] = useState({});
  const refetch = useCallback(() => loadLink(publicApi).then(setResult), [publicApi]);

  useEffect(() => {
    refetch();
  }, [refetch]);

  return { ...result, refetch };
}
