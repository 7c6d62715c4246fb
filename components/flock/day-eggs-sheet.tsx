import type { ReactElement } from 'react';
import { EggChoiceList, isLongEggList } from '@/components/eggs/egg-list-sheet';
import { Notice } from '@/components/ui/notice';
import { QueryBoundary } from '@/components/ui/query-boundary';
import { Sheet, SheetBody, SheetHeader } from '@/components/ui/sheet';
import { useDisplay } from '@/context/display-context';
import { useEggsByDateQuery } from '@/hooks/use-eggs';
import { useHenNameLookup } from '@/hooks/use-hens';
import { formatDate, formatDatePattern } from '@/lib/dates/date-format';
import type { Egg } from '@/lib/eggs/egg';
import { appendLaidTime } from '@/lib/eggs/egg-format';
import { formatCount, joinDetails } from '@/lib/text/text-format';

interface DayEggsSheetProps {
  date: string;
  eggCount: number;
  onOpenEgg(egg: Egg): void;
  onClose(): void;
}

/** One day's eggs across the flock. */
export function DayEggsSheet({
  date,
  eggCount,
  onOpenEgg,
  onClose,
}: DayEggsSheetProps): ReactElement {
  const { dateFormat } = useDisplay();
  const query = useEggsByDateQuery(date);
  const getHenName = useHenNameLookup();
  const title = formatDatePattern(date, 'EEEE');

  function openEgg(egg: Egg): void {
    onClose();
    onOpenEgg(egg);
  }

  return (
    <Sheet label={title} isTall={isLongEggList(eggCount)} onClose={onClose}>
      <SheetHeader
        title={title}
        subtitle={joinDetails([formatDate(date, dateFormat), formatCount(eggCount, 'egg')])}
        onClose={onClose}
      />
      <QueryBoundary query={query}>
        {(eggs) =>
          eggs.length === 0 ? (
            <SheetBody>
              <Notice
                icon="egg-outline"
                title="No eggs on this day"
                message="Use “Log eggs” to add some."
              />
            </SheetBody>
          ) : (
            <EggChoiceList
              eggs={eggs}
              getTitle={(egg) => appendLaidTime(getHenName(egg.henId), egg)}
              onSelect={openEgg}
            />
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
