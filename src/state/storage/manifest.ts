import type { Month } from '../../ledger/calendar';
import type { MonthSummary } from '../../ledger/entries';
import type { TableName } from '../../ledger/ledger';
import {
  type DeviceMemory,
  deviceMemorySchema,
  type Settings,
  settingsSchema,
} from '../../ledger/schema';
import { unseal } from './checksum';

export const STORE_VERSION = 1;
export const LEDGER_FOLDER = 'ledger';
export const SLOTS = ['manifest-0', 'manifest-1'] as const;

export interface Part {
  file: string;
  checksum: number;
}

export interface MonthPart extends Part {
  summary: MonthSummary;
}

/** One generation of the ledger. Writing its manifest is the commit. */
export interface Manifest {
  version: number;
  generation: number;
  settings: Settings;
  device: DeviceMemory;
  /** An empty table has no file. */
  tables: Partial<Record<TableName, Part>>;
  months: Record<Month, MonthPart>;
}

/** The store was written by a later release, which this one must not touch. */
export class NewerStore extends Error {}

export function pathOf(file: string): string {
  return `${LEDGER_FOLDER}/${file}`;
}

/** Generations alternate between two slots, so a write that is cut off leaves the last one whole. */
export function slotOf({ generation }: Manifest): string {
  return generation % 2 === 0 ? SLOTS[0] : SLOTS[1];
}

/** The files that a generation needs, its own slot included. */
export function filesOf(manifest: Manifest): string[] {
  const parts = [
    ...Object.values(manifest.tables),
    ...Object.values(manifest.months),
  ];
  return [slotOf(manifest), ...parts.map(part => part.file)];
}

export function decodeManifest(text: string): Manifest {
  // The checksum shows that this is what the app wrote, and so had validated.
  const manifest = unseal(text) as Manifest;
  if (manifest.version > STORE_VERSION) {
    throw new NewerStore();
  }
  return {
    ...manifest,
    settings: settingsSchema.parse(manifest.settings),
    device: deviceMemorySchema.parse(manifest.device),
  };
}
