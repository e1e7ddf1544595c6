import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts costly children in a second, interruptible render, so that a tap is answered first. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
