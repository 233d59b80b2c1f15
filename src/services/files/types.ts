/**
 * The app's private, durable files. Paths are relative, such as `ledger/a.json`.
 * Every call rejects on failure: a file that cannot be read never comes back empty.
 */
export interface FileStore {
  /** The names of the files directly in a folder; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /**
   * Creates or overwrites a file, and resolves once it is flushed to disk.
   * It is not atomic: a write that fails or is cut off may leave part of a file.
   */
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** As `writeText`, for binary files such as photos. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Moves a file, readable or not, to a path that is not in use. */
  move(from: string, to: string): Promise<void>;
  /** Resolves if the file is already gone. */
  remove(path: string): Promise<void>;
  /** Removes every file in every folder, in one step that needs no free space: all go, or none. */
  clear(): Promise<void>;
}
