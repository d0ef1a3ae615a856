import { useState } from 'react';

/**
 * Returns `resource`, or its last value once a query no longer finds it. A deletion on another
 * device then does not close a form over what the user typed.
 */
export function useLastFoundResource<Resource extends object>(
  resource: Resource | null | undefined,
): Resource | null {
  const [lastResource, setLastResource] = useState(resource ?? null);
  if (resource && resource !== lastResource) setLastResource(resource);
  return resource ?? lastResource;
}
