import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/theme-context';
import { Button } from './button';
import { Notice } from './notice';
import { ScrollContent } from './screen';

/** A read that finishes sooner shows no spinner. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.loading}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      )}
    </View>
  );
}

interface FailureStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function FailureState({
  title = 'Could not load your records',
  message = 'Nothing has been changed or deleted.',
  onRetry,
}: FailureStateProps): ReactElement {
  return (
    <ScrollContent isCentered>
      <Notice icon="alert-circle-outline" accent="destructive" title={title} message={message}>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </Notice>
    </ScrollContent>
  );
}

export function NotFoundState({ noun }: { noun: 'hen' | 'egg' }): ReactElement {
  return (
    <ScrollContent isCentered>
      <Notice
        icon="search-outline"
        title={`This ${noun} is no longer in your records`}
        message="Go back to choose another."
      />
    </ScrollContent>
  );
}

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Keeps content during a refresh. A failed refresh shows the failure, not outdated figures. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError) return <FailureState onRetry={() => void query.refetch()} />;
  return query.isPending ? <LoadingState /> : children(query.data);
}

const styles = StyleSheet.create({
  loading: { flex: 1, minHeight: 120, justifyContent: 'center' },
});
