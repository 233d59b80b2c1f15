import { FakeFiles } from '../../services/files/fake';
import { Cancelled } from '../../services/runSteps';
import {
  everyRecord,
  EXPORTED_AT,
  PHOTO,
  PHOTO_PATH,
  readText,
} from '../../testing/backups';
import { decoded } from '../../testing/steps';
import { type BackupRequest, BackupTooLarge, makeBackup } from './makeBackup';

const files = new FakeFiles([[PHOTO_PATH, PHOTO]]);
const request = { exportedAt: EXPORTED_AT, withPhotos: true, passphrase: null };

async function make(changes: Partial<BackupRequest> = {}) {
  const made = await makeBackup(files, everyRecord, { ...request, ...changes });
  return decoded(made.chunks);
}

it('holds the photos unless asked not to', async () => {
  expect(readText(await make()).photos).toEqual(new Map([[PHOTO_PATH, PHOTO]]));
  expect(readText(await make({ withPhotos: false })).missingPhotos).toBe(1);
});

it('counts the photos that it could not read', async () => {
  expect(
    (await makeBackup(new FakeFiles(), everyRecord, request)).lostPhotos,
  ).toBe(1);
});

it('measures the limit in bytes, photos and encryption included', async () => {
  const size = Buffer.byteLength(await make());
  await expect(make({ maxBytes: size })).resolves.toContain(PHOTO);
  await expect(make({ maxBytes: size - 1 })).rejects.toThrow(BackupTooLarge);
  await expect(
    make({ maxBytes: size - 1, withPhotos: false }),
  ).resolves.not.toContain(PHOTO);
  await expect(
    make({ maxBytes: size, passphrase: 'open sesame' }),
  ).rejects.toThrow(BackupTooLarge);
});

it('uses a new salt and nonce each time', async () => {
  const parameters = async () =>
    JSON.parse(await make({ passphrase: 'open sesame' })).encryption;
  const [first, second] = [await parameters(), await parameters()];
  expect(first.salt).not.toBe(second.salt);
  expect(first.noncePrefix).not.toBe(second.noncePrefix);
});

it('can be cancelled while the key is made', async () => {
  const controller = new AbortController();
  let reached = 0;
  const onProgress = (fraction: number) => {
    reached = fraction;
    if (fraction > 0.25) {
      controller.abort();
    }
  };
  const job = makeBackup(
    files,
    everyRecord,
    { ...request, passphrase: 'open sesame' },
    { signal: controller.signal, onProgress },
  );
  await expect(job).rejects.toThrow(Cancelled);
  expect(reached).toBeLessThan(0.3);
});
