import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { CARD_PADDING, RADIUS, SCREEN_PADDING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { card, border } = useTheme().colors;
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: border }, style]} {...props} />
  );
}

/** Returns the width inside the border of a full-width card. */
export function useCardWidth(): number {
  return useWindowDimensions().width - 2 * SCREEN_PADDING - 2;
}

interface CardSegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that is drawn row by row, so that a list can virtualize it. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentPosition & Pick<ViewProps, 'children'>): ReactElement {
  const { card, border } = useTheme().colors;
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: card, borderColor: border },
      ]}
    >
      {children}
      {!isLast && <View style={[styles.divider, { backgroundColor: border }]} />}
    </View>
  );
}

export function getSegmentPosition(index: number, itemCount: number): CardSegmentPosition {
  return { isFirst: index === 0, isLast: index === itemCount - 1 };
}

/** A card with a divider between its rows. */
export function RowCard({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <View>
      {children.map((row, index) => (
        <CardSegment key={row.key ?? index} {...getSegmentPosition(index, children.length)}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: CARD_PADDING },
  segment: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: CARD_PADDING },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1 },
});
