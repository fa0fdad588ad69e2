import { AppState } from 'react-native';

const ALL_TOPICS = ['project', 'schedule', 'presence', 'hours'];
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a message at least every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000;

/** The random part keeps devices that lost the server together from returning together. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Makes one connection attempt, and returns the function that ends it without calling `onLost`. */
function openConnection({ api, services }, projectId, { onMessage, onLost }) {
  let socket = null;
  let isClosed = false;
  let watchdog = setTimeout(reportLoss, CONNECT_TIMEOUT_MS);

  function closeConnection() {
    isClosed = true;
    clearTimeout(watchdog);
    socket?.close();
  }

  function reportLoss() {
    if (isClosed) return;
    closeConnection();
    onLost();
  }

  function receiveMessage({ data }) {
    if (isClosed) return;
    clearTimeout(watchdog);
    watchdog = setTimeout(reportLoss, SILENCE_TIMEOUT_MS);
    onMessage(JSON.parse(data));
  }

  function openSocket({ ticket }) {
    if (isClosed) return;
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/live?ticket=${ticket}`);
    socket.onmessage = receiveMessage;
    socket.onclose = reportLoss;
  }

  api
    .post('/live/tickets', { body: { project_id: projectId } })
    .then(openSocket)
    .catch(reportLoss);
  return closeConnection;
}

/**
 * Makes the visible reads refetch when the project's data changes: through a socket, or by polling
 * while there is none. It pauses offline and in the background. Returns the function that stops it.
 *
 * `onStatusChange` receives 'connecting', 'live', 'delayed' or 'offline'.
 */
export function startLiveUpdates(runtime, { projectId, pollIntervalMs, onStatusChange }) {
  const { cache, networkStore } = runtime;
  let closeConnection = null;
  let retryTimer = null;
  let isConnected = false;
  let failureCount = 0;

  const isOnline = () => networkStore.getState().isOnline;
  const isActive = () => isOnline() && AppState.currentState !== 'background';

  function applyMessage({ topics, is_delayed: isDelayed }) {
    // Changes made before the socket opened were not announced.
    const changedTopics = isConnected ? topics : ALL_TOPICS;
    isConnected = true;
    failureCount = 0;
    onStatusChange(isDelayed ? 'delayed' : 'live');
    if (changedTopics.length > 0) cache.invalidateReads(changedTopics);
  }

  function scheduleRetry() {
    isConnected = false;
    onStatusChange('delayed');
    retryTimer = setTimeout(startConnection, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function startConnection() {
    const handlers = { onMessage: applyMessage, onLost: scheduleRetry };
    closeConnection = openConnection(runtime, projectId, handlers);
  }

  function stopConnection() {
    clearTimeout(retryTimer);
    closeConnection?.();
    isConnected = false;
  }

  function restartConnection() {
    if (isConnected && isActive()) return;
    stopConnection();
    failureCount = 0;
    onStatusChange(isOnline() ? 'connecting' : 'offline');
    if (isActive()) startConnection();
  }

  const pollTimer = setInterval(() => {
    if (!isConnected && isActive()) cache.invalidateReads(ALL_TOPICS);
  }, pollIntervalMs);
  const appStateSubscription = AppState.addEventListener('change', restartConnection);
  const unsubscribeFromNetwork = networkStore.subscribe((network, previous) => {
    if (network.isOnline !== previous.isOnline) restartConnection();
  });
  restartConnection();

  return function stopLiveUpdates() {
    clearInterval(pollTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    stopConnection();
  };
}
