export type Unsubscribe = () => void;

export interface DeviceEvents {
  /** Fires when a network appears or disappears. Only a request shows whether the API answers. */
  onNetworkChange(listener: () => void): Unsubscribe;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
