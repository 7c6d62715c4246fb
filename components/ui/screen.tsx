import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, SCREEN_PADDING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Button, IconButton } from './button';
import type { IconName } from './icon';
import { AdaptiveRow, Column, Row } from './stack';
import { Title } from './text';

const EXIT_BUTTONS = {
  back: { label: 'Back', icon: 'arrow-back' },
  cancel: { label: 'Cancel', icon: 'close' },
} as const;

/** Fills the window with the theme background, clear of the status bar and display cutouts. */
export function ScreenSurface({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.background;
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

interface ScreenProps {
  title: string;
  exitButton?: keyof typeof EXIT_BUTTONS | null;
  headerActions?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  exitButton = 'back',
  headerActions,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <ScreenSurface>
      <Row gap={0} style={[styles.header, { borderColor: colors.border }]}>
        {exitButton && (
          <IconButton {...EXIT_BUTTONS[exitButton]} onPress={() => navigation.goBack()} />
        )}
        <Title color="primary" style={[styles.title, !exitButton && styles.leadingTitle]}>
          {title}
        </Title>
        {headerActions}
      </Row>
      {children}
    </ScreenSurface>
  );
}

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** A labelled header action. With large text only its icon fits beside the title. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  if (useTheme().isLargeText) return <IconButton {...props} />;
  return <Button variant="secondary" size="compact" style={styles.headerButton} {...props} />;
}

interface ScrollContentProps {
  /** Centers content that is shorter than the viewport. */
  isCentered?: boolean;
  children: ReactNode;
}

export function ScrollContent({ isCentered, children }: ScrollContentProps): ReactElement {
  const paddingBottom = SCREEN_PADDING + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isCentered && styles.centered, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

interface ActionBarProps {
  message?: ReactNode;
  children?: ReactNode;
}

/** The pinned main actions of a screen. */
export function ActionBar({ message, children }: ActionBarProps): ReactElement {
  const { card, border } = useTheme().colors;
  const paddingBottom = GAP + useSafeAreaInsets().bottom;
  return (
    <Column
      gap={8}
      style={[styles.actionBar, { backgroundColor: card, borderColor: border, paddingBottom }]}
    >
      {message}
      {children && <AdaptiveRow gap={10}>{children}</AdaptiveRow>}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: 4, borderBottomWidth: 1 },
  title: { flex: 1, paddingVertical: 6, paddingLeft: 2 },
  leadingTitle: { paddingLeft: SCREEN_PADDING - 4 },
  headerButton: { marginRight: 8 },
  content: { flexGrow: 1, padding: SCREEN_PADDING, gap: GAP },
  centered: { justifyContent: 'center' },
  actionBar: { paddingHorizontal: SCREEN_PADDING, paddingTop: GAP, borderTopWidth: 1 },
});
