import { summarise } from '../../ledger/entries';
import {
  absentMonthsIn,
  createLedger,
  type Ledger,
  TABLE_NAMES,
} from '../../ledger/ledger';
import type { FileStore } from '../../services/files/types';
import type { OnProgress } from '../../services/runSteps';
import { newId } from '../stamps';
import { checksumOf, seal } from './checksum';
import {
  filesOf,
  LEDGER_FOLDER,
  type Manifest,
  type Part,
  pathOf,
  slotOf,
  STORE_VERSION,
} from './manifest';
import { encodeMonth } from './monthFile';
import type { OpenedStore } from './reader';
import { setAside } from './setAside';

const WRITES_AT_ONCE = 6;

/** Writes a ledger's changed parts under fresh names, then the manifest that commits them. Calls must not overlap. */
export class LedgerWriter {
  /** The ledger that the newest manifest holds. */
  committed: Ledger;
  private current: Manifest | null;
  private previous: Manifest | null;
  private onDisk: Set<string>;
  private holdsDamage: boolean;
  /** Files of months that could not be read. They are set aside, never deleted. */
  private readonly unreadable = new Set<string>();

  constructor(
    private readonly files: FileStore,
    opened: OpenedStore,
  ) {
    this.committed = opened.ledger;
    this.current = opened.manifest;
    this.previous = opened.previous;
    this.onDisk = new Set(opened.listed);
    this.holdsDamage = opened.fellBack;
  }

  /** Takes note that more of the committed ledger is now in memory. */
  adopt(loaded: Ledger): void {
    this.committed = loaded;
    // A second try may have read one of them.
    this.unreadable.clear();
    for (const month of absentMonthsIn(loaded, 'unreadable')) {
      this.unreadable.add(this.current?.months[month]?.file ?? '');
    }
  }

  async commit(ledger: Ledger, onProgress?: OnProgress): Promise<void> {
    if (ledger === this.committed) {
      return;
    }
    await this.setDamageAside();
    // An empty generation goes first, so that a cut-off first save is not taken for a damaged store.
    const base =
      this.current ?? (await this.writeManifest(describe(createLedger(), 0)));
    await this.writeManifest(await this.writeParts(ledger, base, onProgress));
    this.committed = ledger;
  }

  /**
   * Commits where no generation opens. `makeWay` removes the old files only once the new parts
   * are written, so up to the commit the store stays unreadable and is never taken for empty.
   */
  async commitOverDamage(
    ledger: Ledger,
    makeWay: () => Promise<void>,
    onProgress?: OnProgress,
  ): Promise<void> {
    const manifest = await this.writeParts(
      ledger,
      describe(this.committed, 0),
      onProgress,
    ).catch(async error => {
      await this.sweep();
      throw error;
    });
    await makeWay();
    await this.writeManifest(manifest);
    this.committed = ledger;
  }

  /** Deletes the files that neither manifest names. What it cannot delete waits for the next sweep. */
  async sweep(): Promise<void> {
    if (this.holdsDamage) {
      return;
    }
    const named = this.namedFiles();
    await Promise.allSettled(
      [...this.onDisk]
        .filter(name => !named.has(name))
        .map(async name => {
          await (this.unreadable.has(name)
            ? setAside(this.files, name)
            : this.files.remove(pathOf(name)));
          this.onDisk.delete(name);
        }),
    );
  }

  private namedFiles(): Set<string> {
    return new Set(
      [this.current, this.previous].flatMap(manifest =>
        manifest ? filesOf(manifest) : [],
      ),
    );
  }

  private async setDamageAside(): Promise<void> {
    if (!this.holdsDamage) {
      return;
    }
    const named = this.namedFiles();
    for (const name of await this.files.list(LEDGER_FOLDER)) {
      if (!named.has(name)) {
        await setAside(this.files, name);
      }
    }
    this.onDisk = named;
    this.holdsDamage = false;
  }

  private async writeParts(
    ledger: Ledger,
    base: Manifest,
    onProgress?: OnProgress,
  ): Promise<Manifest> {
    const manifest = describe(ledger, base.generation + 1);
    const writes: (() => Promise<void>)[] = [];
    for (const name of TABLE_NAMES.filter(table => ledger[table].length > 0)) {
      if (ledger[name] === this.committed[name]) {
        manifest.tables[name] = base.tables[name];
      } else {
        writes.push(async () => {
          manifest.tables[name] = await this.writePart(
            name,
            JSON.stringify(ledger[name]),
          );
        });
      }
    }
    for (const month of Object.keys({
      ...ledger.months,
      ...ledger.absentMonths,
    })) {
      const [entries, stored] = [ledger.months[month], base.months[month]];
      if (entries && entries !== this.committed.months[month]) {
        writes.push(async () => {
          manifest.months[month] = {
            ...(await this.writePart(month, encodeMonth(entries))),
            summary: summarise(entries),
          };
        });
      } else if (stored) {
        manifest.months[month] = stored;
      }
    }
    const count = writes.length;
    while (writes.length > 0) {
      const batch = writes.splice(0, WRITES_AT_ONCE).map(write => write());
      // No write may still be running when a failure is cleaned up.
      await Promise.allSettled(batch);
      await Promise.all(batch);
      onProgress?.(1 - writes.length / count);
    }
    return manifest;
  }

  private async writePart(label: string, text: string): Promise<Part> {
    const file = `${label}.${newId()}.json`;
    this.onDisk.add(file);
    await this.files.writeText(pathOf(file), text);
    return { file, checksum: checksumOf(text) };
  }

  private async writeManifest(manifest: Manifest): Promise<Manifest> {
    const path = pathOf(slotOf(manifest));
    try {
      await this.files.writeText(path, seal(manifest));
    } catch (error) {
      // The write may have landed all the same. Until the slot is surely gone, its files must stay.
      this.previous = manifest;
      await this.files.remove(path).then(
        () => (this.previous = null),
        () => undefined,
      );
      throw error;
    }
    [this.previous, this.current] = [this.current, manifest];
    return manifest;
  }
}

function describe({ settings, device }: Ledger, generation: number): Manifest {
  return {
    version: STORE_VERSION,
    generation,
    settings,
    device,
    tables: {},
    months: {},
  };
}
