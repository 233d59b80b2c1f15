export type PickedText = { text: string } | { problem: 'tooLarge' | 'notText' };

export interface PickedFile {
  /** Reads the file as UTF-8, once. Its size is checked first. Rejects if it cannot be read. */
  readText(maxBytes: number): Promise<PickedText>;
}

/** Opens the system's file chooser. Resolves with null if the user cancels. */
export type PickFile = () => Promise<PickedFile | null>;
