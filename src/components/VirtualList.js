import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// Anchoring would scroll past rows that a filter or a live update adds at the top.
const NO_ANCHORING = { disabled: true };
// FlashList's default on a phone. In a browser its default mounts twice as many rows off screen.
const DRAW_DISTANCE = 250;
// Each batch costs a layout pass, and the default batch is two rows.
const FIRST_BATCH = { initialDrawBatchSize: 12 };

/** FlashList with the app's defaults. It mounts only the visible rows. */
export function VirtualList(listProps) {
  // The rows outside the window wait until the visible ones have been painted.
  const hasPaintedRows = useDeferredValue(listProps.data.length > 0, false);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_ANCHORING}
      drawDistance={hasPaintedRows ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_BATCH}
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
