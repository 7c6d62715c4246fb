import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import {
  EGG_VIEW_BOX,
  MARK_LAYERS,
  SHAPE_PATHS,
  SHELL_COLORS,
  SHELL_SHADING_STOPS,
  SHELL_SHADOW_COLOR,
} from '@/constants/egg-artwork';
import { useTheme } from '@/context/theme-context';
import type { Egg } from '@/lib/eggs/egg';

const MIN_WIDTH_WITH_MARKS = 24;

interface EggIllustrationProps {
  egg: Partial<Pick<Egg, 'colour' | 'shape' | 'texture' | 'defects'>>;
  width: number;
  /** Draws only a solid outline of the shape, in this color. */
  outlineColor?: string;
}

/** Draws an egg from its record. Decorative: the text beside it carries the same facts. */
export const EggIllustration = memo(function EggIllustration({
  egg,
  width,
  outlineColor,
}: EggIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const { colour, shape, texture, defects = [] } = egg;
  const shapePath = SHAPE_PATHS[shape ?? 'normal'];
  const unitsPerDp = EGG_VIEW_BOX.width / width;
  const markNames = width >= MIN_WIDTH_WITH_MARKS ? [colour, texture, ...defects] : [];
  const marks = markNames.flatMap((name) => (name && MARK_LAYERS[name]) || []);

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={EGG_VIEW_BOX.height / unitsPerDp}
        viewBox={`0 0 ${EGG_VIEW_BOX.width} ${EGG_VIEW_BOX.height}`}
      >
        {colour ? (
          <>
            <Defs>
              <ClipPath id={`${id}clip`}>
                <Path d={shapePath} />
              </ClipPath>
              <RadialGradient id={`${id}shading`} cx="36%" cy="32%" r="80%">
                {SHELL_SHADING_STOPS.map(({ offset, color, opacity }) => (
                  <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
                ))}
              </RadialGradient>
            </Defs>
            <Path d={shapePath} fill={SHELL_COLORS[colour]} />
            <G
              clipPath={`url(#${id}clip)`}
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {marks.map(({ path, width: strokeWidth, color, opacity }) => (
                <Path
                  key={path}
                  d={path}
                  stroke={color}
                  strokeWidth={strokeWidth}
                  strokeOpacity={opacity}
                />
              ))}
            </G>
            <Path
              d={shapePath}
              fill={`url(#${id}shading)`}
              stroke={SHELL_SHADOW_COLOR}
              strokeOpacity={0.2}
              strokeWidth={0.8 * unitsPerDp}
            />
          </>
        ) : (
          <Path
            d={shapePath}
            fill="none"
            stroke={outlineColor ?? colors.mutedForeground}
            strokeWidth={(outlineColor ? 1.5 : 1.1) * unitsPerDp}
            strokeDasharray={outlineColor ? undefined : [3 * unitsPerDp, 2.5 * unitsPerDp]}
          />
        )}
      </Svg>
    </View>
  );
});
