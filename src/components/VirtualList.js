import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// Anchoring would scroll past rows that a filter or a live update adds at the top.
const NO_ANCHORING = { disabled: true };

/** FlashList with the app's defaults. It mounts only the visible rows. */
export function VirtualList(listProps) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

/** FlashList throws when a row's layout event arrives after the row was removed or recycled. */
function ListCell({ index, onLayout, ...viewProps }) {
  const mountedIndexRef = useRef(null);
  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  return (
    <View
      {...viewProps}
      onLayout={(event) => mountedIndexRef.current === index && onLayout(event)}
    />
  );
}
