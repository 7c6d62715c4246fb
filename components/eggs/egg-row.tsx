import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { CheckMark, ListRow } from '@/components/ui/list-row';
import { useDisplay } from '@/context/display-context';
import type { Egg } from '@/lib/eggs/egg';
import { formatCharacteristics, formatLaidDate } from '@/lib/eggs/egg-format';
import { formatCount, joinDetails } from '@/lib/text/text-format';
import { EggIllustration } from './egg-illustration';

interface EggRowProps {
  egg: Egg;
  /** Replaces the laid date. */
  title?: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress(): void;
}

export function EggRow({ egg, title, isChecked, onPress }: EggRowProps): ReactElement {
  const display = useDisplay();
  const { weight, colour, shape, texture, thickness } = formatCharacteristics(
    egg,
    display.weightUnit,
  );
  const details = joinDetails([colour, egg.shape !== 'normal' && shape, texture, thickness]);
  const isSelectable = isChecked !== undefined;
  return (
    <ListRow
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      title={title ?? formatLaidDate(egg, display)}
      subtitle={details || joinDetails([shape, egg.defectsNone && 'No defects'])}
      badge={egg.defects.length > 0 && <Badge label={formatCount(egg.defects.length, 'defect')} />}
      leading={<EggIllustration egg={egg} width={34} />}
      value={weight}
      trailing={isSelectable && <CheckMark isChecked={isChecked} />}
      onPress={onPress}
    />
  );
}
