import { useState, type ReactElement, type ReactNode } from 'react';
import { Confirmation } from '@/components/ui/confirmation';
import { Sheet } from '@/components/ui/sheet';
import { isActiveHen } from '@/lib/hens/flock';
import type { Hen } from '@/lib/hens/hen';

interface RetiredHenPrompt {
  /** Calls `onProceed` at once for an active hen, and after the prompt for a retired one. */
  requestEgg(hen: Hen): void;
  /** The open prompt without a Sheet around it, or null. */
  content: ReactNode;
  /** The open prompt in its own Sheet, or null. */
  sheet: ReactNode;
}

export function useRetiredHenPrompt(onProceed: (henId: string) => void): RetiredHenPrompt {
  const [retiredHen, setRetiredHen] = useState<Hen | null>(null);
  const closePrompt = (): void => setRetiredHen(null);

  const content: ReactElement | null = retiredHen && (
    <Confirmation
      icon="egg-outline"
      title={`${retiredHen.name} is retired`}
      message="Add an egg for her anyway? She stays retired."
      confirmLabel="Add egg"
      onConfirm={() => {
        closePrompt();
        onProceed(retiredHen.id);
      }}
      onCancel={closePrompt}
    />
  );

  return {
    requestEgg: (hen) => (isActiveHen(hen) ? onProceed(hen.id) : setRetiredHen(hen)),
    content,
    sheet: content && (
      <Sheet label="Retired hen" onClose={closePrompt}>
        {content}
      </Sheet>
    ),
  };
}
