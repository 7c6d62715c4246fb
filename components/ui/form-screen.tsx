import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import type { DiscardGuard } from '@/hooks/use-discard-guard';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { Button } from './button';
import { ConfirmationSheet } from './confirmation';
import { InlineMessage } from './inline-message';
import { ActionBar, Screen } from './screen';

interface FormScreenProps {
  title: string;
  saveLabel?: string;
  isSaveDisabled?: boolean;
  guard: DiscardGuard;
  /** Runs once at a time. A rejection shows the save failure message. */
  onSave(): Promise<unknown>;
  children: ReactNode;
}

/** A screen with Cancel, a Save button above the keyboard, and the discard prompt. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { title, saveLabel = 'Save', isSaveDisabled, guard, onSave, children } = props;
  const insets = useSafeAreaInsets();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const handleSave = useExclusiveAction(() => {
    setHasSaveFailed(false);
    return onSave().catch(() => setHasSaveFailed(true));
  });

  return (
    <Screen title={title} exitButton="cancel">
      {children}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar message={hasSaveFailed && <InlineMessage message={SAVE_FAILED_MESSAGE} />}>
          <Button
            label={saveLabel}
            share={1}
            disabled={isSaveDisabled || guard.isLeaving}
            onPress={handleSave}
          />
        </ActionBar>
      </KeyboardStickyView>
      {guard.isPromptOpen && (
        <ConfirmationSheet
          icon="create-outline"
          title="Discard changes?"
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={guard.confirmDiscard}
          onCancel={guard.cancelDiscard}
        />
      )}
    </Screen>
  );
}
