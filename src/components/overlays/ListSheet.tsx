import { FlashList } from '@shopify/flash-list';
import { type ComponentProps, Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { BottomSheet } from './BottomSheet';

interface ListSheetProps<Item> extends Pick<
  ComponentProps<typeof BottomSheet>,
  'title' | 'subtitle' | 'footer' | 'onClose'
> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  listHeader?: ReactElement;
}

export const MAX_SHORT_LIST_LENGTH = 8;

/** Fits the height of a short list, and virtualises a longer one in a tall sheet. */
export function ListSheet<Item>({
  items,
  getItemKey,
  renderItem,
  listHeader,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  if (items.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <BottomSheet {...sheetProps}>
        <View style={[styles.content, styles.shortList]}>
          {listHeader}
          {items.map((item) => (
            <Fragment key={getItemKey(item)}>{renderItem(item)}</Fragment>
          ))}
        </View>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet {...sheetProps} layout="list">
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Adds to the padding of a card's row, so that the row aligns with the sheet's title.
  content: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  shortList: { marginHorizontal: -SPACING.xl },
});
