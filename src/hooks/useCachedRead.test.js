import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createFakeStorage } from '../../test/fakes/storage';
import { createUser } from '../../test/fixtures';
import { createReadCache } from '../stores/readCache';
import { useCachedRead } from './useCachedRead';
import { RuntimeContext } from './useRuntime';
import { UserContext } from './useUser';

const RESPONSE_DELAY_MS = 1000;

const waitForResponses = () => act(() => jest.advanceTimersByTimeAsync(2 * RESPONSE_DELAY_MS));

/** Renders a read whose first request is still running. Each response is its request's number. */
function renderInCoveredScreen() {
  const runtime = { cache: createReadCache(createFakeStorage()) };
  const navigation = { isFocused: () => false, addListener: jest.fn(() => () => {}) };
  let requestCount = 0;
  function load() {
    requestCount += 1;
    return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, requestCount));
  }
  const { result } = renderHook(() => useCachedRead('shifts', load), {
    wrapper: (props) => (
      <RuntimeContext value={runtime}>
        <UserContext value={createUser('planner')}>
          <NavigationContext value={navigation} {...props} />
        </UserContext>
      </RuntimeContext>
    ),
  });
  const [, emitFocus] = navigation.addListener.mock.calls.find(([type]) => type === 'focus');
  return { cache: runtime.cache, result, emitFocus };
}

test('the focus does not repeat a running request', async () => {
  const { result, emitFocus } = renderInCoveredScreen();

  emitFocus();
  await waitForResponses();

  expect(result.current.data).toBe(1);
});

test('the focus repeats a running request that started before a write', async () => {
  const { cache, result, emitFocus } = renderInCoveredScreen();
  cache.invalidateReads();

  emitFocus();
  await waitForResponses();

  expect(result.current.data).toBe(2);
});
