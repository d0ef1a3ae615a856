import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Every query on the phone's database has this prefix, and any write invalidates them all. */
export const LOCAL_KEY_PREFIX = ['local'] as const;

export function createLocalKey(key: QueryKey): QueryKey {
  return [...LOCAL_KEY_PREFIX, ...key];
}

/** For what is read or generated from files. */
export function createFileKey(key: QueryKey): QueryKey {
  return ['file', ...key];
}

/** Makes each file query whose key holds `attachmentId` read or download the file again. */
export function resetFileQueries(queryClient: QueryClient, attachmentId: string): void {
  void queryClient.resetQueries({
    queryKey: createFileKey([]),
    predicate: ({ queryKey }) => queryKey.includes(attachmentId),
  });
}

/** For what is read from the API and not stored on the phone. */
export function createRemoteKey(key: QueryKey): QueryKey {
  return ['remote', ...key];
}
