import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { useFocusedStore } from './useFocusedStore';

function renderInCoveredScreen(store) {
  const navigation = { isFocused: () => false, addListener: jest.fn(() => () => {}) };
  const { result } = renderHook(() => useFocusedStore(store, (state) => state.count), {
    wrapper: (props) => <NavigationContext value={navigation} {...props} />,
  });
  const [, emitFocus] = navigation.addListener.mock.calls.find(([type]) => type === 'focus');
  return { result, emitFocus };
}

test('a covered screen shows a change only when it regains the focus', () => {
  const store = createStore(() => ({ count: 0 }));
  const { result, emitFocus } = renderInCoveredScreen(store);

  act(() => store.setState({ count: 1 }));
  expect(result.current).toBe(0);

  act(emitFocus);
  expect(result.current).toBe(1);
});
