import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollToViewContext } from './form-scroll-view';
import { InlineMessage } from './inline-message';
import { Text } from './text';

interface FieldProps {
  label?: string;
  error?: string;
  /** react-hook-form calls `focus` on the first invalid field, which scrolls it into view. */
  ref?: Ref<{ focus(): void }>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Field({ label, error, ref, style, children }: FieldProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({
    focus: () => viewRef.current && scrollToView?.(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error && <InlineMessage message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
