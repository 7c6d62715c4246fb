import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface DiscardGuard {
  isPromptOpen: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Disables the guard, then calls `navigate` once. */
  leaveScreen(navigate: () => void): void;
  isLeaving: boolean;
}

/** Intercepts Cancel, Android back and the iOS back swipe while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [pendingExit, setPendingExit] = useState<{ navigate: () => void } | null>(null);

  // A beforeRemove listener alone does not stop the iOS back swipe.
  usePreventRemove(hasChanges && !pendingExit, ({ data }) => setBlockedAction(data.action));
  useEffect(() => pendingExit?.navigate(), [pendingExit]);

  const leaveScreen = (navigate: () => void): void =>
    setPendingExit((current) => current ?? { navigate });

  return {
    isPromptOpen: blockedAction !== null && !pendingExit,
    confirmDiscard: () => leaveScreen(() => blockedAction && navigation.dispatch(blockedAction)),
    cancelDiscard: () => setBlockedAction(null),
    leaveScreen,
    isLeaving: pendingExit !== null,
  };
}
