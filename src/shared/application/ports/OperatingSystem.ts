export interface OperatingSystem {
  getAppVersion(): string;
  /** Returns the name of the phone's model, such as `iPhone 15`. */
  getDeviceModel(): string;
  /** Returns the phone's preferred language as a BCP 47 tag, such as `zh-Hans-CN`. */
  getLanguageTag(): string;
  createUuid(): string;
  copyToClipboard(text: string): Promise<void>;
  /** iOS terminates the app when a permission changes there, so save drafts first. */
  openAppSettings(): Promise<void>;
  /** Makes system views, such as pickers and the keyboard, follow the app's scheme. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
}
