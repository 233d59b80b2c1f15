import * as fs from 'node:fs';
import { join } from 'node:path';

/** The file library's calls that its JavaScript and native sides have in common, over real folders. */
export const diskCalls = {
  exists: async (path: string) => fs.existsSync(path),
  mkdir: async (path: string) => fs.mkdirSync(path, { recursive: true }),
  unlink: async (path: string) => fs.rmSync(path, { recursive: true }),
  moveFile: async (from: string, to: string) => fs.renameSync(from, to),
  readDir: async (path: string) =>
    fs.readdirSync(path, { withFileTypes: true }).map(entry => ({
      name: entry.name,
      path: join(path, entry.name),
      type: entry.isFile() ? '0' : '1',
    })),
};
