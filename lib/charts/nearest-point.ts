import type { PlottedPoint, Position } from './chart-layout';

/** Weight of vertical distance while dragging: it only separates the eggs of one day. */
const DRAG_VERTICAL_WEIGHT = 0.001;

function findNearestPoint(
  points: PlottedPoint[],
  getDistance: (point: PlottedPoint) => number,
  maxDistance: number,
): PlottedPoint | null {
  let nearestPoint: PlottedPoint | null = null;
  let nearestDistance = maxDistance;
  for (const point of points) {
    const distance = getDistance(point);
    if (distance > nearestDistance) continue;
    nearestPoint = point;
    nearestDistance = distance;
  }
  return nearestPoint;
}

/** Returns every point at the coordinates nearest to `tap`, or none beyond `tolerance`. */
export function findTappedPoints(
  points: PlottedPoint[],
  tap: Position,
  tolerance: number,
): PlottedPoint[] {
  const nearest = findNearestPoint(
    points,
    ({ x, y }) => Math.hypot(x - tap.x, y - tap.y),
    tolerance,
  );
  return points.filter(({ x, y }) => x === nearest?.x && y === nearest.y);
}

/** Returns the point that is horizontally nearest to `drag`. */
export function findDraggedPoint(points: PlottedPoint[], drag: Position): PlottedPoint | null {
  return findNearestPoint(
    points,
    ({ x, y }) => Math.abs(x - drag.x) + DRAG_VERTICAL_WEIGHT * Math.abs(y - drag.y),
    Infinity,
  );
}
