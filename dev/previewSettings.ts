const STORAGE_KEY = 'previewSettings';

/** What the panel and the end-to-end tests simulate. The app's frame reads it from localStorage. */
export interface PreviewSettings {
  isOffline: boolean;
  isCameraDenied: boolean;
  isLocationDenied: boolean;
  isDatabaseFailing: boolean;
  hasLargeText: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  isOffline: false,
  isCameraDenied: false,
  isLocationDenied: false,
  isDatabaseFailing: false,
  hasLargeText: false,
};

function readStoredSettings(): Partial<PreviewSettings> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewSettings>;
}

export function readPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...readStoredSettings() };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readStoredSettings(), ...changes }));
}
