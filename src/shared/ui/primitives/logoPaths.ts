// In a 64 × 64 view box.
export const LOGO_ROAD_PATH = 'M16 32l11 11 21-22';
export const LOGO_MARKING_PATH =
  'M17 33l3 3M24.8 40.8l2.2 2.2 2.1-2.2M33.5 36.2l3.4-3.6M41.5 27.8l3.8-4';
