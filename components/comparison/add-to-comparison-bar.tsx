import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { InlineMessage } from '@/components/ui/inline-message';
import { ActionBar } from '@/components/ui/screen';
import { useServices } from '@/context/app-services';
import { useComparisonStore, useComparisonDraft } from '@/context/comparison-store';
import { useToggleComparisonId } from '@/hooks/use-comparison';
import {
  formatLimitMessage,
  formatSelectionCount,
  MAX_COMPARISON_SIZE,
} from '@/lib/comparison/comparison-draft';

interface AddToComparisonBarProps {
  eggId: string;
  onOpenCompare(): void;
}

export function AddToComparisonBar({
  eggId,
  onOpenCompare,
}: AddToComparisonBarProps): ReactElement {
  const { haptics } = useServices();
  const store = useComparisonStore();
  const { eggIds } = useComparisonDraft();
  const toggleEggId = useToggleComparisonId('eggs');
  const [wasRefused, setWasRefused] = useState(false);
  const isInDraft = eggIds.includes(eggId);
  const isLimitExplained = wasRefused && eggIds.length === MAX_COMPARISON_SIZE;

  function addEgg(): void {
    haptics.playSelection();
    setWasRefused(!toggleEggId(eggId));
  }

  function openCompare(): void {
    store.setState({ mode: 'eggs' });
    onOpenCompare();
  }

  if (!isInDraft && !isLimitExplained) {
    return (
      <ActionBar>
        <Button label="Add to comparison" icon="swap-horizontal" share={1} onPress={addEgg} />
      </ActionBar>
    );
  }
  const message = isInDraft ? (
    <InlineMessage
      tone="information"
      message={`Added to comparison (${formatSelectionCount(eggIds)})`}
    />
  ) : (
    <InlineMessage tone="warning" message={formatLimitMessage('eggs')} />
  );
  return (
    <ActionBar message={message}>
      <Button
        label="Open Compare"
        icon="swap-horizontal"
        variant="tinted"
        share={1}
        onPress={openCompare}
      />
    </ActionBar>
  );
}
