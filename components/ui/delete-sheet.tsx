import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { ConfirmationSheet, type ConfirmationProps } from './confirmation';

interface DeleteSheetProps extends Omit<ConfirmationProps, 'confirmLabel' | 'icon' | 'error'> {
  mutation: Pick<UseMutationResult, 'isPending' | 'isError'>;
}

export function DeleteSheet({ mutation, isBusy, ...props }: DeleteSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      icon="trash-outline"
      confirmLabel="Delete"
      isDestructive
      isBusy={isBusy || mutation.isPending}
      error={mutation.isError && SAVE_FAILED_MESSAGE}
      {...props}
    />
  );
}
