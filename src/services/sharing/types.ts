import type { Watcher } from '../runSteps';

export interface TextFile {
  /** With its extension, and no folder. */
  name: string;
  mimeType: string;
  /** UTF-8 in pieces that are each quick to write. As strings, they could take twice the memory. */
  chunks: readonly Uint8Array[];
}

export type Destination = 'save' | 'share';

/** `handedOver`: another app or a print dialog has the file, and does not say what became of it. */
export type Delivery = 'saved' | 'handedOver' | 'cancelled';

/** Opens the system's sheet for a finished file. Rejects if the file could not be written there. */
export type SendFile = (destination: Destination) => Promise<Delivery>;

export interface Sharing {
  canShare: boolean;
  /** Writes a temporary file. If that fails or is cancelled, none of it is left. */
  stage(file: TextFile, watcher?: Watcher): Promise<SendFile>;
  /** Removes every temporary file. Call it at start and on reset. */
  sweep(): Promise<void>;
}
