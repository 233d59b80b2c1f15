import { pickFile } from '.';

// The picker and react-native-fs as their sources behave.
const mockDevice = {
  bytes: Buffer.alloc(0),
  tellsSize: true,
  pickError: null as object | null,
  copyFails: false,
  copies: new Set<string>(),
};
const mockFolder = '/My Cache/1234';

function mockBytesAt(path: string) {
  if (!mockDevice.copies.has(path)) throw new Error('ENOENT');
  return mockDevice.bytes;
}

jest.mock('@react-native-documents/picker', () => ({
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  async pick() {
    if (mockDevice.pickError) throw mockDevice.pickError;
    return [
      {
        uri: 'content://a',
        size: mockDevice.tellsSize ? mockDevice.bytes.length : null,
      },
    ];
  },
  async keepLocalCopy({
    files: [{ fileName }],
  }: {
    files: [{ fileName: string }];
  }) {
    if (mockDevice.copyFails)
      return [{ status: 'error', copyError: 'Offline' }];
    const path = `${mockFolder}/${fileName}`;
    mockDevice.copies.add(path);
    return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
  },
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async (path: string) => ({ size: mockBytesAt(path).length }),
  read: async (
    path: string,
    length: number,
    start: number,
    encoding: 'base64',
  ) => mockBytesAt(path).toString(encoding, start, start + length),
  unlink: async (path: string) =>
    path === mockFolder && mockDevice.copies.clear(),
}));

async function pickAndRead(
  contents: string | Buffer,
  device = {},
  maxBytes = 1e7,
) {
  Object.assign(mockDevice, {
    bytes: Buffer.from(contents),
    tellsSize: true,
    pickError: null,
    copyFails: false,
    ...device,
  });
  return (await pickFile())?.readText(maxBytes);
}

afterEach(() => {
  if (mockDevice.copies.size > 0) throw new Error('A copy was left behind');
});

it.each([0, 1, 2, 3, 4])(
  'reads a character that starts %i bytes before a slice ends',
  async before => {
    const text = `${'a'.repeat(1024 * 1024 - before)}🍣é`;
    const picked = await pickAndRead(text);
    expect(picked && 'text' in picked && picked.text === text).toBe(true);
  },
);

it('reads an empty file', async () => {
  expect(await pickAndRead('')).toEqual({ text: '' });
});

it('refuses a large file before copying it, or after if its size is unknown', async () => {
  expect(await pickAndRead('12345', { copyFails: true }, 4)).toEqual({
    problem: 'tooLarge',
  });
  expect(await pickAndRead('12345', { tellsSize: false }, 4)).toEqual({
    problem: 'tooLarge',
  });
});

it('refuses another encoding', async () => {
  expect(await pickAndRead(Buffer.from('Café', 'latin1'))).toEqual({
    problem: 'notText',
  });
});

it('takes cancelling for no error, and passes on failures', async () => {
  expect(
    await pickAndRead('', { pickError: { code: 'OPERATION_CANCELED' } }),
  ).toBeUndefined();
  await expect(
    pickAndRead('', { pickError: new Error('No picker') }),
  ).rejects.toThrow('No picker');
  await expect(pickAndRead('', { copyFails: true })).rejects.toThrow(
    'could not be copied',
  );
});
