import type { ReactElement } from 'react';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { useDeleteHen } from '@/hooks/use-hens';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { isActiveHen } from '@/lib/hens/flock';
import type { HenSummary } from '@/lib/hens/hen';
import { formatCount } from '@/lib/text/text-format';

function formatDeleteMessage(hen: HenSummary): string {
  const warning = 'This cannot be undone.';
  if (hen.eggCount === 0) return warning;
  const advice = isActiveHen(hen) ? 'To keep her records, retire her instead.' : warning;
  return `Her ${formatCount(hen.eggCount, 'egg')} will be deleted too. ${advice}`;
}

interface DeleteHenSheetProps {
  hen: HenSummary;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteHenSheet({ hen, onDeleted, onClose }: DeleteHenSheetProps): ReactElement {
  const showSuccess = useSuccessFeedback();
  const deleteHen = useDeleteHen(() => {
    onClose();
    showSuccess('Hen deleted');
    onDeleted();
  });
  return (
    <DeleteSheet
      title={`Delete ${hen.name}?`}
      message={formatDeleteMessage(hen)}
      mutation={deleteHen}
      onConfirm={() => deleteHen.mutate(hen.id)}
      onCancel={onClose}
    />
  );
}
