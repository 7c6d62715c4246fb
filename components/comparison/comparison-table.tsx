import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card, useCardWidth } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { NOT_RECORDED } from '@/constants/messages';
import { useTheme } from '@/context/theme-context';

/** At the default text size. Narrower columns would break single words. */
const MIN_COLUMN_WIDTH = 88;
const TITLE_CHARACTER_WIDTH = 9.5;

const ColumnsContext = createContext({ width: MIN_COLUMN_WIDTH, titles: [] as string[] });

interface ComparisonColumn {
  id: string;
  title: string;
  subtitle: string;
  picture: ReactNode;
  onOpen(): void;
  onRemove(): void;
}

/** Widens the columns for a long word in a name, which would otherwise break. */
function getMinColumnWidth(columns: ComparisonColumn[]): number {
  const wordLengths = columns.flatMap(({ title }) => title.split(' ').map((word) => word.length));
  const titleWidth = Math.min(
    Math.max(...wordLengths) * TITLE_CHARACTER_WIDTH,
    2 * MIN_COLUMN_WIDTH,
  );
  return Math.max(MIN_COLUMN_WIDTH, titleWidth);
}

interface ComparisonTableProps {
  columns: ComparisonColumn[];
  children: ReactNode;
}

/** Columns share the width of the card, and scroll horizontally when they do not fit. */
export function ComparisonTable({ columns, children }: ComparisonTableProps): ReactElement {
  const cardWidth = useCardWidth();
  const width = Math.max(
    cardWidth / columns.length,
    getMinColumnWidth(columns) * useTheme().fontScale,
  );
  const isScrollable = width > cardWidth / columns.length;
  return (
    <Card style={styles.card}>
      {isScrollable && (
        <Text variant="axis" align="center" style={styles.scrollHint}>
          Scroll sideways to see every column
        </Text>
      )}
      <ScrollView horizontal persistentScrollbar>
        <View style={{ width: width * columns.length }}>
          <Row gap={0} style={styles.cells}>
            {columns.map(({ id, title, subtitle, picture, onOpen, onRemove }) => (
              <View key={id} style={{ width }}>
                <Touchable style={styles.columnHeader} onPress={onOpen}>
                  {picture}
                  <Text variant="bodyStrong" align="center">
                    {title}
                  </Text>
                  <Text variant="caption" align="center">
                    {subtitle}
                  </Text>
                </Touchable>
                <IconButton
                  label={`Remove ${title}, ${subtitle}`}
                  icon="close-circle"
                  iconSize={20}
                  color="inputBorder"
                  style={styles.removeButton}
                  onPress={onRemove}
                />
              </View>
            ))}
          </Row>
          <ColumnsContext value={{ width, titles: columns.map(({ title }) => title) }}>
            {children}
          </ColumnsContext>
        </View>
      </ScrollView>
    </Card>
  );
}

interface ComparisonCell {
  /** Null shows the row's `unrecordedText`. */
  text: string | null;
  caption?: string | null;
  picture?: ReactNode;
}

interface ComparisonRowProps {
  label: string;
  cells: ComparisonCell[];
  unrecordedText?: string;
  isHighlighted?: boolean;
  isEmphasized?: boolean;
  children?: ReactNode;
}

export function ComparisonRow(props: ComparisonRowProps): ReactElement {
  const {
    label,
    cells,
    unrecordedText = NOT_RECORDED,
    isHighlighted,
    isEmphasized = isHighlighted,
  } = props;
  const { colors, fontScale } = useTheme();
  const { width, titles } = useContext(ColumnsContext);
  const cardWidth = useCardWidth();
  const isNarrow = width < 1.25 * MIN_COLUMN_WIDTH * fontScale;
  const [regularVariant, strongVariant] = isNarrow
    ? (['caption', 'captionStrong'] as const)
    : (['body', 'bodyStrong'] as const);
  const cellLabels = cells.map(
    ({ text, caption }, index) =>
      `${titles[index]}: ${text ?? unrecordedText}${caption ? `, ${caption}` : ''}.`,
  );

  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}${isHighlighted ? ', differs' : ''}. ${cellLabels.join(' ')}`}
      gap={4}
      style={[
        styles.row,
        { borderColor: colors.border },
        isHighlighted && { backgroundColor: colors.highlight },
      ]}
    >
      <Row wraps spreads gap={2} style={[styles.rowLabels, { maxWidth: cardWidth }]}>
        <Text variant="label">{label}</Text>
        {isHighlighted && (
          <Text variant="label" color="amber">
            ≠ Differs
          </Text>
        )}
      </Row>
      <Row gap={0} style={styles.cells}>
        {cells.map(({ text, caption, picture }, index) => (
          <View key={index} style={[styles.cell, { width }]}>
            {picture}
            <Text
              variant={text && isEmphasized ? strongVariant : regularVariant}
              color={text ? 'foreground' : 'mutedForeground'}
              align="center"
            >
              {text ?? unrecordedText}
            </Text>
            {caption && (
              <Text variant="axis" align="center">
                {caption}
              </Text>
            )}
          </View>
        ))}
      </Row>
      {props.children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cells: { alignItems: 'flex-start' },
  columnHeader: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 20,
    paddingBottom: 12,
    paddingHorizontal: 3,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: 6,
  },
  row: { borderTopWidth: 1, paddingVertical: 9 },
  rowLabels: { paddingHorizontal: 12 },
  cell: { alignItems: 'center', gap: 2, paddingHorizontal: 3 },
  scrollHint: { paddingTop: 10 },
});
