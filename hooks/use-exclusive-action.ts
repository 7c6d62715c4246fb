import { useRef } from 'react';

/**
 * Returns an event handler that ignores calls while `action` is running. A ref is needed because a
 * second tap can arrive before the disabled state renders. `action` must handle its own errors.
 */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => void {
  const isRunningRef = useRef(false);
  return (...actionArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action(...actionArguments).finally(() => {
      isRunningRef.current = false;
    });
  };
}
