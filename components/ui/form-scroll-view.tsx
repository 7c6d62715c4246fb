import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { ACTION_BAR_HEIGHT, GAP, SCREEN_PADDING } from '@/constants/layout';

/** Distance kept between the focused input and the keyboard: the action bar and a message line. */
export const KEYBOARD_CLEARANCE = ACTION_BAR_HEIGHT + 3 * GAP;

/** Scrolls the enclosing FormScrollView to a descendant view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCREEN_PADDING) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING, gap: 16 },
});
