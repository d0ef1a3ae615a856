import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorView } from './ErrorView';
import { SkeletonList } from './SkeletonList';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, a skeleton before the first result, or its error with a retry. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorView error={query.error} onRetry={() => void query.refetch()} />;
  return <SkeletonList />;
}
