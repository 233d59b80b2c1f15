import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { diskCalls } from './diskCalls';

// The Kotlin and Objective-C side of each library, so that its own JavaScript runs above it.

export type System = 'android' | 'ios';

function fileSystem(system: System, root: string) {
  const [documents, cache, tmp] = ['documents', 'cache', 'tmp'].map(
    name => fs.mkdirSync(join(root, name)) ?? join(root, name),
  );
  const temporary = system === 'android' ? cache : `${tmp}/`;
  return {
    getConstants: () => ({
      DocumentDirectoryPath: documents,
      CachesDirectoryPath: cache,
      TemporaryDirectoryPath: temporary,
      FileTypeRegular: '0',
      FileTypeDirectory: '1',
    }),
    ...diskCalls,
    stat: async (path: string) => ({ size: fs.statSync(path).size }),
    readFile: async (path: string) => fs.readFileSync(path, 'base64'),
    read: async (path: string, length: number, start: number) =>
      fs.readFileSync(path).toString('base64', start, start + length),
    writeFile: async (path: string, base64: string) =>
      fs.writeFileSync(path, base64, 'base64'),
    appendFile: async (path: string, base64: string) =>
      fs.appendFileSync(path, base64, 'base64'),
    async moveFile(from: string, to: string) {
      if (system === 'ios' && fs.existsSync(to)) throw new Error('It exists');
      await diskCalls.moveFile(from, to);
    },
  };
}

export function keychain() {
  type Options = { service: string };
  const items = new Map<string, object>();
  return {
    setGenericPasswordForOptions: async (
      { service }: Options,
      username: string,
      password: string,
    ) => void items.set(service, { username, password }),
    getGenericPasswordForOptions: async ({ service }: Options) =>
      items.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }: Options) =>
      items.delete(service),
    getSupportedBiometryType: async () => 'FaceID',
  };
}

/** A phone whose files are under `root`. `sent` holds what left the app, by file name. */
export function createNativeModules(system: System, root: string) {
  const files = fileSystem(system, root);
  const { CachesDirectoryPath, TemporaryDirectoryPath } = files.getConstants();
  const sent = new Map<string, string>();
  const lastSent = () => [...sent.values()].at(-1) ?? '';
  function receive(uri: string) {
    const path = fileURLToPath(uri);
    sent.set(basename(path), fs.readFileSync(path, 'utf8'));
  }
  type Saving = { sourceUris: string[] };
  let chosen: Saving;
  const done = async () => {};

  const modules = {
    ReactNativeFs: files,
    RNKeychainManager: keychain(),
    RNGetRandomValues: {
      getRandomBase64: (length: number) =>
        randomBytes(length).toString('base64'),
    },
    RNLocalize: {
      getLocales: () => [{ languageCode: 'en' }],
      getCountry: () => 'IE',
      getCurrencies: () => ['EUR'],
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      async open({ url, urls = [url] }: { url: string; urls?: string[] }) {
        urls.forEach(receive);
        return { success: true };
      },
    },
    RNDocumentPicker: {
      // Android chooses a place and then writes there; iOS does both in one call.
      async saveDocument(saving: Saving) {
        chosen = saving;
        return { uri: 'content://saved' };
      },
      async writeDocuments(saving: Saving) {
        (system === 'android' ? chosen : saving).sourceUris.forEach(receive);
        return [{ error: null }];
      },
      pick: async () => [{ uri: 'content://saved', size: null }],
      async keepLocalCopy() {
        const path = join(fs.mkdtempSync(`${CachesDirectoryPath}/`), 'picked');
        fs.writeFileSync(path, lastSent());
        return [{ status: 'success', localUri: `file://${encodeURI(path)}` }];
      },
    },
    HtmlToPdf: {
      async convert({ html }: { html: string }) {
        const filePath = join(TemporaryDirectoryPath, 'PDF_1.pdf');
        fs.writeFileSync(filePath, `%PDF-${html}`);
        return { filePath };
      },
    },
    NotifeeApiModule: {
      addListener() {},
      removeListeners() {},
      getNotificationSettings: async () => ({ authorizationStatus: 0 }),
      cancelAllNotifications: done,
      cancelTriggerNotifications: done,
    },
    DeviceSupport: {
      flush: async (path: string) => fs.accessSync(path),
      coverInSwitcher: jest.fn(),
      steadyNow: jest.fn(() => 0),
    },
    ...(system === 'android' && {
      BiometricKeyAndroid: {
        isAvailable: async () => true,
        create: done,
        remove: done,
        prompt: async () => 'accepted',
      },
    }),
  };
  return { modules, sent, lastSent };
}
