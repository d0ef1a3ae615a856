export interface Clock {
  /** Returns the device's time, which may be wrong. `useNow` corrects it by the server's. */
  getTimeMs(): number;
}
