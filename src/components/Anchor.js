import { createContext, use, useCallback } from 'react';
import { View } from 'react-native';

/** Maps each anchor's name to its mounted view. */
export const AnchorContext = createContext(new Map());

/** Names a control, so that the practice tour can point at it. */
export function Anchor({ name, ...viewProps }) {
  const viewsByName = use(AnchorContext);
  const registerView = useCallback(
    (view) => {
      viewsByName.set(name, view);
      return () => {
        if (viewsByName.get(name) === view) viewsByName.delete(name);
      };
    },
    [viewsByName, name],
  );
  return <View {...viewProps} ref={registerView} collapsable={false} />;
}
