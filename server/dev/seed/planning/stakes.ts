export type StakeRange = [fromMeters: number, toMeters: number];

/** Returns the ranges between consecutive `boundaries`. */
export function listRanges(...boundaries: number[]): StakeRange[] {
  return boundaries.slice(1).map((toMeters, index) => [boundaries[index] ?? 0, toMeters]);
}

/** Maps a stake to a position on a made-up route that runs north-east. */
export function getCoordinates(meters: number): { lat: number; lng: number } {
  return {
    lat: Number((29.4312 + meters * 5.4e-6).toFixed(5)),
    lng: Number((104.6185 + meters * 8.2e-6).toFixed(5)),
  };
}
