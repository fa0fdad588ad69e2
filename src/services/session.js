import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/client';

export const USER_KEY = 'session:user';
const PENDING_LOGOUT_KEY = 'session:pendingLogout';
const SESSION_ENDING_CODES = ['session_expired', 'account_deactivated'];

/**
 * Holds the signed-in user and their tokens. `store` has `{user, endMessage}`; `api` is the client
 * that authorizes each request and refreshes an expired access token.
 */
export function createSession({ apiUrl, fetch, storage, tokenStorage }) {
  const store = createStore(() => ({ user: null, endMessage: null }));
  const publicApi = createApiClient(apiUrl, fetch);
  const api = createApiClient(apiUrl, sendAuthorized);
  let tokens = {};
  let runningRefresh = null;

  const getUserId = () => store.getState().user?.id;

  async function restoreSession() {
    const [storedUser, storedTokens] = await Promise.all([
      storage.getItem(USER_KEY),
      tokenStorage.loadTokens(),
    ]);
    tokens = storedTokens;
    store.setState({ user: JSON.parse(storedUser) });
    if (!storedUser && (await storage.getItem(PENDING_LOGOUT_KEY))) requestLogout();
  }

  /** Only the server can delete a browser's cookie, so an offline sign-out is repeated at start-up. */
  async function requestLogout(refreshToken) {
    try {
      await publicApi.post('/auth/logout', { body: { refresh_token: refreshToken } });
      await storage.removeItem(PENDING_LOGOUT_KEY);
    } catch {
      if (tokenStorage.usesCookie) await storage.setItem(PENDING_LOGOUT_KEY, 'true');
    }
  }

  async function setUser(user) {
    const userJson = JSON.stringify(user);
    if (userJson === JSON.stringify(store.getState().user)) return;
    await storage.setItem(USER_KEY, userJson);
    store.setState({ user, endMessage: null });
  }

  async function acceptSession({ access_token: access, refresh_token: refresh, user }) {
    await tokenStorage.saveTokens({ access, refresh });
    tokens = { access, refresh };
    await setUser(user);
  }

  async function clearSession(endMessage) {
    tokens = {};
    store.setState({ user: null, endMessage });
    await Promise.all([storage.removeItem(USER_KEY), tokenStorage.clearTokens()]);
  }

  async function requestRefresh() {
    const userId = getUserId();
    try {
      const body = { refresh_token: tokens.refresh };
      const session = await publicApi.post('/auth/refresh', { body });
      if (getUserId() === userId) await acceptSession(session);
    } catch (error) {
      const endsSession = getUserId() === userId && SESSION_ENDING_CODES.includes(error.code);
      if (endsSession) await clearSession(error.message);
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  function refreshTokens() {
    runningRefresh ??= requestRefresh();
    return runningRefresh;
  }

  async function sendAuthorized(url, init) {
    const userId = getUserId();
    const sendWithToken = () => {
      // A request that began as one user must never go out as another.
      if (!userId || getUserId() !== userId) throw new ApiError(0);
      const headers = { ...init.headers, Authorization: `Bearer ${tokens.access}` };
      return fetch(url, { ...init, headers });
    };

    if (userId && !tokens.access) await refreshTokens();
    const response = await sendWithToken();
    // The refresh ends the session of a deactivated user, and picks up changed permissions.
    if (response.status === 403) await refreshTokens();
    if (response.status !== 401) return response;
    await refreshTokens();
    return sendWithToken();
  }

  return {
    store,
    api,
    publicApi,
    restoreSession,

    async signIn({ email, password }) {
      const body = { email, password, use_cookie: tokenStorage.usesCookie };
      await acceptSession(await publicApi.post('/auth/login', { body }));
    },

    async signOut() {
      const refreshToken = tokens.refresh;
      await clearSession(null);
      await requestLogout(refreshToken);
    },

    /** Rereads the user's name, role and permissions. */
    async refreshUser() {
      const user = await api.get('/me');
      if (user.id === getUserId()) await setUser(user);
    },
  };
}
