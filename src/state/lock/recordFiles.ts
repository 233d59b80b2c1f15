import { z } from 'zod';
import type { FileStore } from '../../services/files/types';
import { seal, unseal } from '../storage/checksum';

const FOLDER = 'lock';
const DRAFT = `${FOLDER}/draft`;
const SLOTS = [`${FOLDER}/record-0`, `${FOLDER}/record-1`] as const;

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

type Copy = z.infer<typeof copySchema>;
export type LockRecord = Copy['record'];
export type Credentials = LockRecord['credentials'];

/**
 * The lock record, kept twice. Only the absence of both copies means "no PIN".
 * Calls must not overlap.
 */
export class RecordFiles {
  private generation = 0;
  /** The last one holds the newest whole copy, so it is touched last. */
  private slots: readonly [string, string] = SLOTS;

  constructor(private readonly files: FileStore) {}

  /** Null if there is no PIN. Rejects if there is one and no copy can be read. */
  async read(): Promise<LockRecord | null> {
    const present = await this.present();
    let newest: Copy | null = null;
    for (const slot of present) {
      const copy = await this.readCopy(slot).catch(() => null);
      if (copy && copy.generation > (newest?.generation ?? 0)) {
        newest = copy;
        this.generation = copy.generation;
        this.markNewest(slot);
      }
    }
    if (!newest && present.length > 0) {
      throw new Error('The lock record cannot be read');
    }
    return newest?.record ?? null;
  }

  /** The first copy is the commit. The second keeps an older record from ever coming back. */
  async write(record: LockRecord): Promise<void> {
    const [first, second] = this.slots;
    this.generation += 1;
    const text = seal({ generation: this.generation, record });
    await this.writeCopy(first, text);
    this.markNewest(first);
    await this.writeCopy(second, text).catch(() => undefined);
  }

  async remove(): Promise<void> {
    for (const path of [DRAFT, ...this.slots]) {
      await this.files.remove(path);
    }
  }

  private async present(): Promise<string[]> {
    const paths = (await this.files.list(FOLDER)).map(
      name => `${FOLDER}/${name}`,
    );
    return SLOTS.filter(slot => paths.includes(slot));
  }

  private async readCopy(slot: string): Promise<Copy> {
    return copySchema.parse(unseal(await this.files.readText(slot)));
  }

  private async writeCopy(slot: string, text: string): Promise<void> {
    if ((await this.present()).includes(slot)) {
      return this.files.writeText(slot, text);
    }
    // Half of a first copy would lock the app with a PIN that nobody can enter.
    await this.files.writeText(DRAFT, text);
    await this.files.move(DRAFT, slot);
  }

  private markNewest(slot: string): void {
    this.slots = slot === SLOTS[0] ? [SLOTS[1], SLOTS[0]] : SLOTS;
  }
}
