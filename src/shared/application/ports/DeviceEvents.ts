export type Unsubscribe = () => void;

export interface DeviceEvents {
  /** Fires when a network appears. It prompts a retry, and does not prove that the API answers. */
  onReconnect(listener: () => void): Unsubscribe;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
