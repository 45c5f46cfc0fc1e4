import { LegendList } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { commonStyles } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

const ITEM_GAP = 6;
const LIST_PADDING = SCREEN_PADDING - ITEM_GAP / 2;
const ESTIMATED_ITEM_HEIGHT = 70;

// On the web, Legend List would pass these to a DOM element.
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } as const,
});

const styles = StyleSheet.create({
  // On the web, Legend List applies this style as CSS, which has no paddingHorizontal.
  content: { paddingLeft: LIST_PADDING, paddingRight: LIST_PADDING, paddingBottom: SCREEN_PADDING },
  item: { paddingHorizontal: ITEM_GAP / 2, paddingBottom: ITEM_GAP },
});

export interface ItemListProps<Item> {
  items: readonly Item[];
  header?: ReactElement;
  columnCount?: number;
  /** Determines how many rows the first frame renders. */
  estimatedItemHeight?: number;
  renderItem: (item: Item) => ReactNode;
  onEndReached?: () => void;
}

/** A virtualised list that fills its parent. */
export function ItemList<Item extends { id: string }>({
  items,
  header,
  columnCount = 1,
  estimatedItemHeight = ESTIMATED_ITEM_HEIGHT,
  renderItem,
  onEndReached,
}: ItemListProps<Item>): ReactNode {
  const { width, height } = useWindowDimensions();
  // On the web, a covered screen has no layout. Legend List would measure each row as 0 pt high,
  // and so render all of `items`.
  const isSuspended = !useIsFocused() && Platform.OS === 'web';

  return (
    <Activity mode={isSuspended ? 'hidden' : 'visible'}>
      <LegendList
        key={columnCount}
        data={items}
        // Rows render again when the values that renderItem captures have changed.
        extraData={renderItem}
        keyExtractor={(item) => item.id}
        numColumns={columnCount}
        recycleItems={false}
        estimatedItemSize={estimatedItemHeight}
        estimatedListSize={{ width, height }}
        {...KEYBOARD_PROPS}
        ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        style={commonStyles.fill}
        contentContainerStyle={styles.content}
        onEndReached={onEndReached}
      />
    </Activity>
  );
}
