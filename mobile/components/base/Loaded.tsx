import type { ReactElement, ReactNode } from 'react';
import type { Reading } from '@/hooks/useRead';
import { Notice } from './Notice';
import { ErrorState, LoadingState } from './States';

type Status = Pick<Reading<unknown>, 'failure' | 'fetching' | 'refresh'>;

/** In place of data that has not come. */
export function Waiting({ read }: { read: Status }): ReactElement {
  return read.failure && !read.fetching ? (
    <ErrorState failure={read.failure} onRetry={read.refresh} />
  ) : (
    <LoadingState />
  );
}

/** Above older data that the server failed to renew. A lost connection has the page's own banner. */
export function NotRenewed({ read }: { read: Status }): ReactElement | null {
  if (read.failure?.kind !== 'refusal') return null;
  return (
    <Notice
      title="This may be out of date"
      message={read.failure.message}
      action={{ label: 'Try again', onPress: read.refresh }}
    />
  );
}

/** Draws one record once it is here, and until then the loading or error state. */
export function Loaded<T>({
  read,
  children,
}: {
  read: Reading<T>;
  children: (data: T) => ReactNode;
}): ReactElement {
  if (read.data === undefined) return <Waiting read={read} />;
  return (
    <>
      <NotRenewed read={read} />
      {children(read.data)}
    </>
  );
}
