import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

// By default FlashList holds the visible rows still, which would leave a row
// added at the top, or a header that changes height, out of sight.
const UNANCHORED_SCROLL = { disabled: true };

const ItemCountRefContext = createContext(null);

// A layout event can arrive after `data` has shrunk below the cell's index, and
// FlashList 2.3 then throws: https://github.com/Shopify/flash-list/issues/2291
function GuardedCell({ index, onLayout, ...viewProps }) {
  const itemCountRef = useContext(ItemCountRefContext);

  function handleLayout(event) {
    if (index < itemCountRef.current) {
      onLayout(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** The app's FlashList, with the same props and ref. */
export function RecyclingList(props) {
  const itemCountRef = useRef(0);
  // Set while rendering, which is when FlashList truncates its layouts.
  itemCountRef.current = props.data.length;

  return (
    <ItemCountRefContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={GuardedCell}
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
        {...props}
      />
    </ItemCountRefContext>
  );
}
