import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Card, EmptyState } from '@/components/base';
import { Cover } from './Cover';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  function startAgain(): void {
    // A browser would reopen the screen that failed.
    if (Platform.OS === 'web') history.replaceState(null, '', '/app/');
    resetErrorBoundary();
  }
  return (
    <Cover>
      <Card>
        <EmptyState
          icon="alert-circle"
          title="This screen stopped working"
          message="Payments that you saved are safe. If you were saving one, look at its account before you enter it again."
          action={{ label: 'Start again', onPress: startAgain }}
        />
      </Card>
    </Cover>
  );
}

/** An error while drawing would close the app. Behind this, the session lasts and the queue is still sent. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
