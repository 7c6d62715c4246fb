import type { ReactElement } from 'react';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { HenPickerList } from './hen-picker-list';
import { useRetiredHenPrompt } from './retired-hen-prompt';

const TITLE = 'Which hen laid it?';

interface HenPickerSheetProps {
  selectedHenId: string;
  onSelect(henId: string): void;
  onClose(): void;
}

export function HenPickerSheet({
  selectedHenId,
  onSelect,
  onClose,
}: HenPickerSheetProps): ReactElement {
  const prompt = useRetiredHenPrompt(onSelect);
  return (
    <Sheet label={TITLE} isTall={!prompt.content} onClose={onClose}>
      {prompt.content ?? (
        <>
          <SheetHeader title={TITLE} onClose={onClose} />
          <HenPickerList
            role="radio"
            selectedHenIds={[selectedHenId]}
            onPress={(hen) => (hen.id === selectedHenId ? onClose() : prompt.requestEgg(hen))}
          />
        </>
      )}
    </Sheet>
  );
}
