import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from './theme';

const Separator = () => <View style={styles.separator} />;

/** A recycling list of cards, for a Screen whose `isScrollable` is false. */
const ItemList = (props) => (
  <FlashList
    keyExtractor={({ id }) => id}
    ItemSeparatorComponent={Separator}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    showsVerticalScrollIndicator={false}
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={styles.content}
    ListHeaderComponentStyle={styles.header}
    {...props}
  />
);

const styles = StyleSheet.create({
  separator: { height: 8 },
  content: { paddingBottom: SCREEN_MARGIN },
  header: { paddingBottom: 8 },
});

export default ItemList;
