import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const KEEP_SCROLL_OFFSET = { disabled: true };

const RowCountContext = createContext(null);

// FlashList 2.3 throws when a cell reports its layout after the data has
// shrunk past its index (Shopify/flash-list#2291).
const Cell = ({ index, onLayout, ...viewProps }) => {
  const rowCountRef = useContext(RowCountContext);
  const handleLayout = event => {
    if (index < rowCountRef.current) {
      onLayout(event);
    }
  };
  return <View onLayout={handleLayout} {...viewProps} />;
};

/** A FlashList for `data` that is filtered or loses rows while on screen. */
const RecyclingList = ({ data, ...listProps }) => {
  const rowCountRef = useRef(data.length);
  useLayoutEffect(() => {
    rowCountRef.current = data.length;
  }, [data]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        {...listProps}
      />
    </RowCountContext>
  );
};

export default RecyclingList;
