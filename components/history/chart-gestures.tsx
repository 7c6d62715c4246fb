import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui/text';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import type { PlotArea, PlottedPoint, Position } from '@/lib/charts/chart-layout';
import { findDraggedPoint, findTappedPoints } from '@/lib/charts/nearest-point';
import type { Egg } from '@/lib/eggs/egg';

/** A drag that starts sooner scrolls the screen instead. */
const DRAG_HOLD_MS = 250;
const MARKER_SIZE = 14;

interface ChartGesturesProps {
  testId: string;
  summary: string;
  points: PlottedPoint[];
  area: PlotArea;
  height: number;
  color: string;
  formatReadout(egg: Egg): string;
  onSelectEggs(eggs: Egg[]): void;
  children: ReactNode;
}

/** One gesture surface over the whole chart: the hit areas of SVG shapes are too small to tap. */
export function ChartGestures(props: ChartGesturesProps): ReactElement {
  const { testId, summary, points, area, height, color, formatReadout, onSelectEggs } = props;
  const { colors } = useTheme();
  const [readoutPoint, setReadoutPoint] = useState<PlottedPoint | null>(null);
  const updateReadout = (position: Position): void =>
    setReadoutPoint(findDraggedPoint(points, position));

  const tapGesture = Gesture.Tap()
    .withTestId(`${testId}-tap`)
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((position, isSuccessful) => {
      const tappedPoints = findTappedPoints(points, position, TOUCH_TARGET_SIZE / 2);
      if (isSuccessful && tappedPoints.length > 0)
        onSelectEggs(tappedPoints.map(({ egg }) => egg).reverse());
    });
  const dragGesture = Gesture.Pan()
    .withTestId(`${testId}-drag`)
    .runOnJS(true)
    .activateAfterLongPress(DRAG_HOLD_MS)
    .onStart(updateReadout)
    .onUpdate(updateReadout)
    .onFinalize(() => setReadoutPoint(null));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false} style={{ height }}>
        {props.children}
        {readoutPoint && (
          <View style={styles.overlay}>
            <View
              style={[
                styles.cursor,
                { left: readoutPoint.x, height: area.bottom, backgroundColor: color },
              ]}
            />
            <View
              style={[
                styles.marker,
                {
                  left: readoutPoint.x,
                  top: readoutPoint.y,
                  backgroundColor: color,
                  borderColor: colors.card,
                },
              ]}
            />
            <View style={[styles.readout, { backgroundColor: colors.foreground }]}>
              <Text variant="captionStrong" color="background">
                {formatReadout(readoutPoint.egg)}
              </Text>
            </View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 2,
  },
  readout: { marginTop: -26, paddingHorizontal: 12, paddingVertical: 5, borderRadius: RADIUS.full },
});
