/** A piece of recognised text and where it is, in pixels from the photo's top left. */
export interface TextBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ReceiptContext {
  /** The currency that the total is counted in. */
  currency: string;
  /** Such as `en-US`. It decides whether 03/04 is in March or in April. */
  locale: string;
  /** Dates after this day, such as the last day for returns, are passed over. */
  today?: string;
}

/** What a receipt suggests for the form; null where nothing convincing was found. */
export interface ReceiptSuggestion {
  totalMinor: number | null;
  date: string | null;
}
