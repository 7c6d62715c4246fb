import type { ReactElement } from 'react';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { useDisplay } from '@/context/display-context';
import { useDeleteEgg } from '@/hooks/use-eggs';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { formatDateAdverbial } from '@/lib/dates/date-format';
import type { Egg } from '@/lib/eggs/egg';

interface DeleteEggSheetProps {
  egg: Egg;
  henName: string;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteEggSheet({
  egg,
  henName,
  onDeleted,
  onClose,
}: DeleteEggSheetProps): ReactElement {
  const laidText = formatDateAdverbial(egg.laidDate, useDisplay());
  const showSuccess = useSuccessFeedback();
  const deleteEgg = useDeleteEgg(() => {
    onClose();
    showSuccess('Egg deleted');
    onDeleted();
  });
  return (
    <DeleteSheet
      title="Delete this egg?"
      message={`${henName} laid it ${laidText}. This cannot be undone.`}
      mutation={deleteEgg}
      onConfirm={() => deleteEgg.mutate(egg)}
      onCancel={onClose}
    />
  );
}
