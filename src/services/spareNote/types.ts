/** One short text, kept outside the app's files, for when those cannot be written. Any call may reject. */
export interface SpareNote {
  /** Null if there is none. */
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}
