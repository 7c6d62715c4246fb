import { useMemo, useState, type ReactElement } from 'react';
import { EggListSheet } from '@/components/eggs/egg-list-sheet';
import { ScrollContent } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useDisplay } from '@/context/display-context';
import { filterByRange, RANGE_OPTIONS, type RangeDays } from '@/lib/dates/date-range';
import type { Egg } from '@/lib/eggs/egg';
import { THICKNESS_UNIT, WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import { CountCards } from './count-cards';
import { EggCalendar } from './egg-calendar';
import { MeasurementCard } from './measurement-card';

interface HenHistoryProps {
  /** All of the hen's eggs, newest first. */
  eggs: Egg[];
  onOpenEgg(egg: Egg): void;
}

export function HenHistory({ eggs, onOpenEgg }: HenHistoryProps): ReactElement {
  const { today, weightUnit } = useDisplay();
  // A hen who has not laid lately opens on her whole history instead of an empty range.
  const [rangeDays, setRangeDays] = useState<RangeDays>(() =>
    eggs.length > 0 && filterByRange(eggs, 30, today).length === 0 ? null : 30,
  );
  const [eggChoices, setEggChoices] = useState<Egg[] | null>(null);
  const rangeEggs = useMemo(() => filterByRange(eggs, rangeDays, today), [eggs, rangeDays, today]);

  function openEgg(egg: Egg): void {
    setEggChoices(null);
    onOpenEgg(egg);
  }

  function selectEggs(selectedEggs: Egg[]): void {
    const [firstEgg] = selectedEggs;
    if (firstEgg && selectedEggs.length === 1) openEgg(firstEgg);
    else setEggChoices(selectedEggs);
  }

  return (
    <>
      <ScrollContent>
        <SegmentedControl
          label="Range"
          options={RANGE_OPTIONS}
          value={rangeDays}
          onChange={setRangeDays}
        />
        <MeasurementCard
          name="weight"
          unit={WEIGHT_UNITS[weightUnit]}
          eggs={rangeEggs}
          onSelectEggs={selectEggs}
        />
        <MeasurementCard
          name="thickness"
          unit={THICKNESS_UNIT}
          eggs={rangeEggs}
          onSelectEggs={selectEggs}
        />
        {rangeEggs.length > 0 ? (
          <CountCards eggs={rangeEggs} />
        ) : (
          <Text color="mutedForeground" align="center">
            No eggs in this range.
          </Text>
        )}
        <EggCalendar eggs={eggs} onSelectEggs={selectEggs} />
      </ScrollContent>
      {eggChoices && (
        <EggListSheet
          title="Choose an egg"
          eggs={eggChoices}
          onSelect={openEgg}
          onClose={() => setEggChoices(null)}
        />
      )}
    </>
  );
}
