import { FlatList } from 'react-native';

/** A virtualized list of short rows. It renders about one screen, then more in small batches. */
export const RowList = ({ rows, renderRow, ...props }) => (
  <FlatList
    data={rows}
    renderItem={({ item, index }) => renderRow(item, index)}
    initialNumToRender={10}
    maxToRenderPerBatch={5}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    {...props}
  />
);
