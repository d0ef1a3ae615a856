import { createContext, useContext, useEffect, useId } from 'react';

export interface ToastMessage {
  text: string;
  isError: boolean;
  /** False once it has timed out. The text stays for the exit animation. */
  isVisible: boolean;
}

/** A component that can display the toast. */
export interface ToastHost {
  id: string;
  kind: 'screen' | 'sheet';
}

interface ToastHostState {
  message: ToastMessage | null;
  activeHostId: string | undefined;
  /** Returns the function that removes the host. */
  addHost: (host: ToastHost) => () => void;
}

export const ToastHostContext = createContext<ToastHostState | null>(null);

/** Returns the newest sheet, whose Modal covers everything else, or else the newest screen. */
export function findActiveHost(hosts: ToastHost[]): ToastHost | undefined {
  return hosts.filter(host => host.kind === 'sheet').at(-1) ?? hosts.at(-1);
}

/** Makes the caller a host while `isAvailable`, and returns the message while it is the active one. */
export function useToastHost(kind: ToastHost['kind'], isAvailable: boolean): ToastMessage | null {
  const state = useContext(ToastHostContext);
  const id = useId();
  const addHost = state?.addHost;
  useEffect(
    () => (isAvailable ? addHost?.({ id, kind }) : undefined),
    [addHost, id, isAvailable, kind],
  );
  return state?.activeHostId === id ? state.message : null;
}
