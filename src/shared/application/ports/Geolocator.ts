export interface GeoPosition {
  lat: number;
  lng: number;
}

export type PositionResult =
  { status: 'found'; position: GeoPosition } | { status: 'denied' | 'unavailable' };

export interface Geolocator {
  /** Always settles and never rejects. A stale position is never returned. */
  getCurrentPosition(): Promise<PositionResult>;
}
