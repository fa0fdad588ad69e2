import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

/** The mounted anchors, each `{name, viewRef, navigation}`. `navigation` is that of its screen. */
export const AnchorContext = createContext(new Set());

/** Names a control, so that the practice tour can point at it. */
export function Anchor({ name, ...viewProps }) {
  const anchors = use(AnchorContext);
  const navigation = use(NavigationContext);
  const viewRef = useRef(null);
  useEffect(() => {
    const anchor = { name, viewRef, navigation };
    anchors.add(anchor);
    return () => {
      anchors.delete(anchor);
    };
  }, [anchors, name, navigation]);
  return <View {...viewProps} ref={viewRef} collapsable={false} />;
}
