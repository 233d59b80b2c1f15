export interface DeviceLocale {
  /** ISO 639 codes such as `de`, the most preferred first. */
  languages: string[];
  /** An ISO 3166 code such as `CH`. */
  region: string;
  /** The region's ISO 4217 currency, if it has one. */
  currency: string | null;
}
