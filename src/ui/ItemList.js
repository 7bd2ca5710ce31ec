import { FlashList } from '@shopify/flash-list';
import { FlatList, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from './theme';

const Separator = () => <View style={styles.separator} />;

/**
 * A list of cards, for a Screen whose `isScrollable` is false. `isRecycling` is for a long list that
 * does not shrink: FlashList 2.0.2 can throw on a late layout event after its data has shrunk.
 */
const ItemList = ({ isRecycling, ...props }) => {
  const List = isRecycling ? FlashList : FlatList;
  return (
    <List
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  separator: { height: 8 },
  content: { paddingBottom: SCREEN_MARGIN },
  header: { paddingBottom: 8 },
});

export default ItemList;
