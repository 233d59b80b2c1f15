import * as z from 'zod';
import type { FileStore } from '../../services/files/types';
import type { SpareNote } from '../../services/spareNote/types';
import { seal, unseal } from '../storage/checksum';

const FOLDER = 'lock';
const DRAFT = `${FOLDER}/draft`;

const tries = z.object({
  failedAttempts: z.int().min(0),
  lockedUntil: z.iso.datetime().nullable(),
});

const copySchema = z.object({
  generation: z.int(),
  record: z.object({
    credentials: z.object({
      pinHash: z.string(),
      pinSalt: z.string(),
      recoveryHash: z.string(),
      recoverySalt: z.string(),
      biometricsEnabled: z.boolean(),
    }),
    tries: z.object({ pin: tries, recovery: tries }),
  }),
});

/** Tries that could not be written to the files. They hold until the copy that they follow is replaced. */
const noteSchema = z.object({
  follows: z.string(),
  tries: copySchema.shape.record.shape.tries,
});

type Copy = z.infer<typeof copySchema>;
export type LockRecord = Copy['record'];
export type Credentials = LockRecord['credentials'];

interface Slot {
  path: string;
  exists: boolean;
  /** Null if the file is missing or cannot be read. */
  copy: Copy | null;
}

const generationIn = (slot: Slot): number => slot.copy?.generation ?? 0;

/** The salt tells it from the same generation of an earlier lock. */
const nameOf = ({ generation, record }: Copy): string =>
  `${generation}:${record.credentials.pinSalt}`;

/**
 * The lock record, kept twice. Only the absence of both copies means "no PIN".
 * Calls must not overlap.
 */
export class RecordFiles {
  private generation = 0;

  constructor(
    private readonly files: FileStore,
    private readonly note: SpareNote,
  ) {}

  /** Null if there is no PIN. Rejects if there is one and no copy can be read. */
  async read(): Promise<LockRecord | null> {
    const [older, newer] = await this.slotsByAge();
    if (!newer.copy && (older.exists || newer.exists)) {
      throw new Error('The lock record cannot be read');
    }
    return newer.copy && this.withNotedTries(newer.copy);
  }

  /** The first copy is the commit. The second keeps an older record from ever coming back. */
  async write(record: LockRecord): Promise<void> {
    const [older, newer] = await this.slotsByAge();
    this.generation += 1;
    const text = seal({ generation: this.generation, record });
    try {
      await this.writeCopy(older, text);
    } catch (error) {
      if (newer.copy) {
        const noted = { follows: nameOf(newer.copy), tries: record.tries };
        await this.note.write(JSON.stringify(noted)).catch(() => undefined);
      }
      throw error;
    }
    await this.writeCopy(newer, text).catch(() => undefined);
  }

  async remove(): Promise<void> {
    await this.files.remove(DRAFT);
    for (const { path } of await this.slotsByAge()) {
      await this.files.remove(path);
    }
    await this.note.remove().catch(() => undefined);
  }

  private async withNotedTries(copy: Copy): Promise<LockRecord> {
    const noted = await this.note
      .read()
      .then(text => noteSchema.parse(JSON.parse(text ?? '')))
      .catch(() => null);
    return noted?.follows === nameOf(copy)
      ? { ...copy.record, tries: noted.tries }
      : copy.record;
  }

  /** Read afresh each time, as a call that failed may or may not have taken effect. */
  private async slotsByAge(): Promise<[Slot, Slot]> {
    const names = await this.files.list(FOLDER);
    const one = await this.readSlot('record-0', names);
    const other = await this.readSlot('record-1', names);
    this.generation = Math.max(
      this.generation,
      generationIn(one),
      generationIn(other),
    );
    return generationIn(one) > generationIn(other)
      ? [other, one]
      : [one, other];
  }

  private async readSlot(name: string, names: string[]): Promise<Slot> {
    const path = `${FOLDER}/${name}`;
    const copy = await this.files
      .readText(path)
      .then(text => copySchema.parse(unseal(text)))
      .catch(() => null);
    return { path, exists: names.includes(name), copy };
  }

  private async writeCopy({ path, exists }: Slot, text: string): Promise<void> {
    if (exists) {
      return this.files.writeText(path, text);
    }
    // Half of a first copy would lock the app with a PIN that nobody can enter.
    await this.files.writeText(DRAFT, text);
    await this.files.move(DRAFT, path);
  }
}
