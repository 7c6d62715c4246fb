import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, RADIUS, SCREEN_PADDING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { IconButton } from './button';
import { Column, Row } from './stack';
import { Text, Title } from './text';

const SLIDE_DISTANCE = 480;
const ENTER_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  label: string;
  /** Gives the sheet a fixed height, which a virtualized list needs. */
  isTall?: boolean;
  /** Ignores the backdrop and Android back while an operation runs. */
  isLocked?: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It closes without a native animation, because
 * iOS can fail to present another view while a Modal is closing. For the same reason, a flow of
 * several steps swaps the children of one Sheet.
 */
export function Sheet({ label, isTall, isLocked, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  // withTiming jumps to the end when the system's reduced motion setting is on.
  useEffect(() => progress.set(withTiming(1, ENTER_ANIMATION)), [progress]);
  useEffect(() => Keyboard.dismiss(), []);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  function requestClose(): void {
    if (!isLocked) onClose();
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          aria-hidden
          style={[
            styles.backdrop,
            { minHeight: insets.top + 2 * GAP },
            isTall && styles.shortBackdrop,
          ]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestClose}
        />
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  onClose?(): void;
}

export function SheetHeader({ title, subtitle, onBack, onClose }: SheetHeaderProps): ReactElement {
  return (
    <Row gap={0} style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
      <Column fills gap={2}>
        <Title>{title}</Title>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {onClose && <IconButton label="Close" icon="close" onPress={onClose} />}
    </Row>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      style={styles.scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

export function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  return <Column style={styles.footer}>{children}</Column>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  shortBackdrop: { flexGrow: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  tallSheet: { flex: 1 },
  header: {
    paddingTop: 18,
    paddingLeft: SCREEN_PADDING + 4,
    paddingRight: 8,
    paddingBottom: 4,
    minHeight: 66,
  },
  headerWithBack: { paddingLeft: 6 },
  // A ScrollView grows by default, which on a phone would stretch the sheet to full height.
  scrollView: { flexGrow: 0 },
  body: { padding: SCREEN_PADDING, gap: GAP },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: SCREEN_PADDING },
});
