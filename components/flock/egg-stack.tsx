import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SHELL_COLORS, SHELL_HIGHLIGHT_COLOR } from '@/constants/egg-artwork';
import { useTheme } from '@/context/theme-context';
import { formatCoordinates } from '@/lib/charts/chart-layout';
import { layoutEggGrid } from '@/lib/charts/egg-grid-layout';
import { sumCounts } from '@/lib/statistics/egg-statistics';
import type { DailyColourCount } from '@/lib/storage/egg-table';

export const EGG_STACK_SIZE = { width: 28, height: 88 };

/** Relative path commands for an egg around the current point. `radius` is half its width. */
function createEggCommands(radius: number): string {
  const scaleOffset = (x: number, y: number): string => formatCoordinates(x * radius, y * radius);
  return (
    `m${scaleOffset(-1, 0.25)}c${scaleOffset(0, -0.75)} ${scaleOffset(0.5, -1.55)} ${scaleOffset(1, -1.55)}` +
    `s${scaleOffset(1, 0.8)} ${scaleOffset(1, 1.55)}a${scaleOffset(1, 1)} 0 0 1 ${scaleOffset(-2, 0)}Z`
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
  const eggCommands = createEggCommands(radius);
  const highlightCommands = `m${formatCoordinates(-0.3 * radius, -0.35 * radius)}${createEggCommands(0.3 * radius)}`;

  function repeatAtCells(commands: string, firstIndex: number, cellCount: number): string {
    const centers = Array.from({ length: cellCount }, (_, index) =>
      grid.getCellCenter(firstIndex + index),
    );
    return centers.map(({ x, y }) => `M${formatCoordinates(x, y)}${commands}`).join('');
  }

  return (
    <View aria-hidden>
      <Svg {...EGG_STACK_SIZE}>
        {colourCounts.map(({ colour, count }, index) => (
          <Path
            key={colour ?? 'unrecorded'}
            d={repeatAtCells(eggCommands, sumCounts(colourCounts.slice(0, index)), count)}
            fill={colour ? SHELL_COLORS[colour] : 'none'}
            stroke={colors.summaryMutedForeground}
            strokeOpacity={colour ? 0.3 : 1}
            strokeWidth={radius / 8}
            strokeDasharray={colour ? undefined : [radius / 3, radius / 4]}
          />
        ))}
        <Path
          d={repeatAtCells(highlightCommands, 0, sumCounts(colourCounts))}
          fill={SHELL_HIGHLIGHT_COLOR}
          fillOpacity={0.28}
        />
      </Svg>
    </View>
  );
}
