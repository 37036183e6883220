export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: readonly string[];
  currencyCode: string | null;
  /** 0 is Sunday and 1 is Monday. */
  firstWeekday: number;
  uses24HourClock: boolean | null;
}

export interface AppInfo {
  getVersion: () => string;
  getSupportAddress: () => string;
  getDeviceLocale: () => DeviceLocale;
}
