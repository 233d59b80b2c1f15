import { mkdirSync, writeFileSync } from 'node:fs';
import { CachesDirectoryPath as cache } from '@dr.pogodin/react-native-fs';
import { sharing } from '.';
import { phone } from '../../testing/phoneSheets';
import { Cancelled } from '../runSteps';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../testing/phoneSheets').fileLibrary,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('../../testing/phoneSheets').pickerLibrary,
);
jest.mock(
  'react-native-share',
  () => require('../../testing/phoneSheets').shareLibrary,
);

const small = {
  name: 'Café-貯金.csv',
  mimeType: 'text/csv',
  chunks: ['\uFEFFa,', 'é'].map(text => Buffer.from(text)),
};
const large = {
  ...small,
  chunks: ['x', '🍣'.repeat(300_000), 'end'].map(text => Buffer.from(text)),
};

it.each([small, large])(
  'saves the text under its name, and keeps no copy (%#)',
  async file => {
    const send = await sharing.stage(file);
    expect(await send('save')).toBe('saved');
    expect(phone.received.map(({ name }) => name)).toEqual([file.name]);
    expect(phone.received[0]?.bytes.equals(Buffer.concat(file.chunks))).toBe(
      true,
    );
    expect(phone.files()).toEqual([]);
  },
);

it('keeps a shared file for its reader until the sweep, which takes only exports', async () => {
  expect(await (await sharing.stage(small))('share')).toBe('handedOver');
  await (
    await sharing.stage(small)
  )('share');
  expect(phone.files()).toEqual([small.name, small.name]);
  writeFileSync(`${phone.temporary}/PDF_1.pdf`, '');
  writeFileSync(`${phone.temporary}/other.db`, '');
  await sharing.sweep();
  await sharing.sweep();
  expect(phone.files()).toEqual(['other.db']);
});

it('sweeps the copy of a chosen backup and a scanned photo that a crash left', async () => {
  mkdirSync(`${cache}/5f0c`);
  writeFileSync(`${cache}/5f0c/picked`, '');
  writeFileSync(`${cache}/receipt-0.jpg`, '');
  writeFileSync(`${cache}/fonts.db`, '');
  await sharing.sweep();
  expect(phone.files()).toEqual(['fonts.db']);
});

it.each(['save', 'share'] as const)(
  'closing the %s sheet is no error',
  async destination => {
    phone.outcome = 'cancel';
    expect(await (await sharing.stage(small))(destination)).toBe('cancelled');
  },
);

it('fails when the chosen place could not be written', async () => {
  phone.outcome = 'full';
  await expect((await sharing.stage(small))('save')).rejects.toThrow(
    'No space',
  );
});

it('leaves no part of a file when the disk fills', async () => {
  phone.writesLeft = 1;
  await expect(sharing.stage(large)).rejects.toThrow('No space');
  expect(phone.files()).toEqual([]);
});

it('reports progress, and leaves no part of a file when cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    sharing.stage(large, { signal: controller.signal, onProgress }),
  ).rejects.toThrow(Cancelled);
  expect(onProgress.mock.calls).toEqual([[expect.closeTo(1 / 3)]]);
  expect(phone.files()).toEqual([]);
});
