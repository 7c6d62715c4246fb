import type { Position } from './chart-layout';

const MAX_CELL_WIDTH = 16;
const CELL_ASPECT_RATIO = 1.25;

interface EggGrid {
  cellWidth: number;
  /** Returns the center of the cell at `index`, filling rows from the bottom. */
  getCellCenter(index: number): Position;
}

/** Returns the grid with the largest cells that fits `capacity` eggs in `width` by `height`. */
export function layoutEggGrid(capacity: number, width: number, height: number): EggGrid {
  let columnCount = 1;
  let cellWidth = 0;
  for (let candidateCount = 1; candidateCount <= capacity; candidateCount += 1) {
    const rowCount = Math.ceil(capacity / candidateCount);
    const candidateWidth = Math.min(
      MAX_CELL_WIDTH,
      width / candidateCount,
      height / rowCount / CELL_ASPECT_RATIO,
    );
    if (candidateWidth <= cellWidth) continue;
    columnCount = candidateCount;
    cellWidth = candidateWidth;
  }
  const left = (width - columnCount * cellWidth) / 2;
  return {
    cellWidth,
    getCellCenter: (index) => ({
      x: left + ((index % columnCount) + 0.5) * cellWidth,
      y: height - (Math.floor(index / columnCount) + 0.5) * cellWidth * CELL_ASPECT_RATIO,
    }),
  };
}
