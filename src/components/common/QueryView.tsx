import type { ReactNode } from 'react';

import type { QueryResult } from '../../hooks/useQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Completes "Couldn't load …", as in "your diary". */
  subject: string;
  skeletonHeights: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders the loading, failed or loaded state of a query. */
export function QueryView<Data>({
  query,
  subject,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={`Couldn't load ${subject}`}
        message="Nothing has been changed or lost."
      >
        <Button label="Try again" icon="refresh" onPress={query.reload} />
      </EmptyState>
    );
  }
  return query.data === undefined ? (
    <Skeleton cardHeights={skeletonHeights} />
  ) : (
    children(query.data)
  );
}
