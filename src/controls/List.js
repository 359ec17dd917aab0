import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { column } from '../theme/measures.js';

// Left on, FlashList would keep a row that is added at the top out of sight.
const SHOW_NEW_ROWS = { disabled: true };

/** `empty` takes the list's place when it has no rows. */
const List = ({ rows, renderRow, header, empty }) =>
  rows.length === 0 && !header ? (
    empty
  ) : (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={row => String(row.id)}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );

const styles = StyleSheet.create({ list: { ...column, flex: 1 } });

export default List;
