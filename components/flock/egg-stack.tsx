import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SHELL_COLORS, SHELL_HIGHLIGHT_COLOR } from '@/constants/egg-artwork';
import { useTheme } from '@/context/theme-context';
import type { Position } from '@/lib/charts/chart-layout';
import { layoutEggGrid } from '@/lib/charts/egg-grid-layout';
import type { DailyColourCount } from '@/lib/storage/egg-table';
import { sumCounts } from '@/lib/statistics/egg-statistics';

export const EGG_STACK_SIZE = { width: 28, height: 88 };

/** An egg outline around `center`; `radius` is half its width. */
function createEggPath({ x, y }: Position, radius: number): string {
  const top = y - 1.3 * radius;
  const waist = y + 0.25 * radius;
  return (
    `M${x} ${top}C${x + radius / 2} ${top} ${x + radius} ${y - radius / 2} ${x + radius} ${waist}` +
    `A${radius} ${radius} 0 0 1 ${x - radius} ${waist}` +
    `C${x - radius} ${y - radius / 2} ${x - radius / 2} ${top} ${x} ${top}Z`
  );
}

interface EggStackProps {
  colourCounts: DailyColourCount[];
  /** The egg count that fills the stack. Stacks that share it share a scale. */
  capacity: number;
}

/** One day's eggs as one path per colour, because each SVG shape is a native view. */
export function EggStack({ colourCounts, capacity }: EggStackProps): ReactElement {
  const { colors } = useTheme();
  const grid = layoutEggGrid(capacity, EGG_STACK_SIZE.width, EGG_STACK_SIZE.height);
  const radius = grid.cellWidth * 0.43;
  const centers = Array.from({ length: sumCounts(colourCounts) }, (_, index) =>
    grid.getCellCenter(index),
  );
  const highlightPath = centers
    .map(({ x, y }) => createEggPath({ x: x - radius * 0.3, y: y - radius * 0.35 }, radius * 0.3))
    .join('');

  return (
    <View aria-hidden>
      <Svg {...EGG_STACK_SIZE}>
        {colourCounts.map(({ colour, count }, index) => {
          const firstIndex = sumCounts(colourCounts.slice(0, index));
          const eggPaths = centers
            .slice(firstIndex, firstIndex + count)
            .map((center) => createEggPath(center, radius));
          return (
            <Path
              key={colour ?? 'unrecorded'}
              d={eggPaths.join('')}
              fill={colour ? SHELL_COLORS[colour] : 'none'}
              stroke={colors.summaryMutedForeground}
              strokeOpacity={colour ? 0.3 : 1}
              strokeWidth={radius / 8}
              strokeDasharray={colour ? undefined : [radius / 3, radius / 4]}
            />
          );
        })}
        <Path d={highlightPath} fill={SHELL_HIGHLIGHT_COLOR} fillOpacity={0.28} />
      </Svg>
    </View>
  );
}
