import type { ReactElement, ReactNode } from 'react';
import { Button } from './button';
import { InlineMessage } from './inline-message';
import { Notice, type NoticeProps } from './notice';
import { Sheet, SheetBody, SheetFooter } from './sheet';
import { AdaptiveRow } from './stack';

interface ConfirmationActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Disables both buttons. */
  isBusy?: boolean;
  error?: string | false;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmationActions(props: ConfirmationActionsProps): ReactElement {
  return (
    <SheetFooter>
      {props.error && <InlineMessage message={props.error} />}
      <AdaptiveRow>
        <Button
          label={props.cancelLabel ?? 'Cancel'}
          variant="secondary"
          share={1}
          disabled={props.isBusy}
          onPress={props.onCancel}
        />
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? 'destructive' : 'primary'}
          share={1}
          disabled={props.isBusy || props.isConfirmDisabled}
          onPress={props.onConfirm}
        />
      </AdaptiveRow>
    </SheetFooter>
  );
}

export interface ConfirmationProps
  extends ConfirmationActionsProps, Pick<NoticeProps, 'title' | 'message' | 'icon'> {
  children?: ReactNode;
}

/** The content of a confirmation, for use inside a Sheet. */
export function Confirmation({
  title,
  message,
  icon,
  children,
  ...actions
}: ConfirmationProps): ReactElement {
  const accent = actions.isDestructive ? 'destructive' : 'primary';
  return (
    <>
      <SheetBody>
        <Notice title={title} message={message} icon={icon} accent={accent} />
        {children}
      </SheetBody>
      <ConfirmationActions {...actions} />
    </>
  );
}

export function ConfirmationSheet(props: ConfirmationProps): ReactElement {
  return (
    <Sheet label={props.title} isLocked={props.isBusy} onClose={props.onCancel}>
      <Confirmation {...props} />
    </Sheet>
  );
}
