import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from './useRuntime';

/**
 * Returns the ref of a sheet or dialog. While it is the topmost, it keeps the keyboard focus, and
 * Escape or Android's back button calls `onClose`.
 */
export function useModalFocus(onClose) {
  const { appShell } = useServices();
  const navigation = use(NavigationContext);
  const viewRef = useRef(null);
  const close = useEffectEvent(() => onClose());

  useEffect(() => {
    // A sheet route stays mounted below the screens that it opens.
    const isActive = () => navigation?.isFocused() ?? true;
    return appShell.holdModal({ view: viewRef.current, isActive, onClose: () => close() });
  }, [appShell, navigation]);

  return viewRef;
}
