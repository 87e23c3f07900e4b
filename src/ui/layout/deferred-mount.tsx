import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/**
 * Mounts children in a low-priority render, so that the content above them is painted first.
 * Later updates and the unmount are not deferred, so children never show an outdated value.
 */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
