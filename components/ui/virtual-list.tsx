import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_PADDING } from '@/constants/layout';

// FlashList holds its scroll position by default, which would leave a new first row off-screen.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

export function getRecordKey(record: { id: string }): string {
  return record.id;
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING },
});
