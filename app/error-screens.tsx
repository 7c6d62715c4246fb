import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { FailureState, LoadingState } from '@/components/ui/query-boundary';
import { ScreenSurface } from '@/components/ui/screen';
import { NewerDatabaseError } from '@/lib/storage/migrations';

interface DatabaseErrorScreenProps {
  /** Null while a retry runs. */
  error: Error | null;
  onRetry(): void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const message =
    error instanceof NewerDatabaseError
      ? 'They were saved by a newer version of Shellbook. Update the app to open them. Nothing has been changed.'
      : 'Nothing has been changed or deleted. Check that the phone has free space.';
  return (
    <ScreenSurface>
      {error ? (
        <FailureState title="Could not open your records" message={message} onRetry={onRetry} />
      ) : (
        <LoadingState />
      )}
    </ScreenSurface>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenSurface>
      <FailureState
        title="Something went wrong"
        message="Your saved records are still on this phone."
        onRetry={() => resetErrorBoundary()}
      />
    </ScreenSurface>
  );
}
