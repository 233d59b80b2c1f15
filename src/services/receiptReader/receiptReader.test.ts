import { createFakeReceiptReader } from './fake';
import { receiptReader as android } from './index.android';
import { receiptReader as ios } from './index.ios';
import { suggestFromPhoto } from './suggest';

const mockFiles = new Map<string, string>();
const mockScripts: string[] = [];

const BLANK = btoa('a photo of a table');
const RECEIPT = btoa('a photo of a receipt');
const BOXES = [
  { text: '45.50', x: 300, y: 52, width: 60, height: 20 },
  { text: 'TOTAL', x: 10, y: 50, width: 70, height: 20 },
];

function mockRecognise(path: string) {
  if (mockFiles.get(path) !== RECEIPT) throw new Error('Recognition failed');
  return BOXES;
}

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  async writeFile(path: string, content: string, encoding: string) {
    mockFiles.set(path, encoding === 'base64' ? content : btoa(content));
  },
  async unlink(path: string) {
    if (!mockFiles.delete(path)) throw new Error('ENOENT');
  },
}));

// Like the library: it opens only URLs, nests lines in blocks, and may leave out a frame.
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  TextRecognitionScript: { LATIN: 'Latin', JAPANESE: 'Japanese' },
  default: {
    async recognize(url: string, script: string) {
      mockScripts.push(script);
      const blocks = mockRecognise(new URL(url).pathname).map(
        ({ text, x, y, width, height }) => ({
          lines: [{ text, frame: { left: x, top: y, width, height } }],
        }),
      );
      return { blocks: [...blocks, { lines: [{ text: 'no frame' }] }] };
    },
  },
}));

jest.mock('../../../modules/device-support', () => ({
  VisionText: { recogniseText: async (path: string) => mockRecognise(path) },
}));

const context = { currency: 'EUR', locale: 'en-GB' };

describe.each([
  ['Android', android],
  ['iOS', ios],
])('the reader on %s', (_, reader) => {
  it('returns boxes and leaves no copy of the photo', async () => {
    expect(await reader.read(RECEIPT, 'en-GB')).toEqual(BOXES);
    expect(mockFiles.size).toBe(0);
  });

  it('keeps two photos apart, and cleans up after the one that fails', async () => {
    const suggestions = await Promise.all([
      suggestFromPhoto(reader, RECEIPT, context),
      suggestFromPhoto(reader, BLANK, context),
    ]);
    expect(suggestions).toEqual([{ totalMinor: 4550, date: null }, null]);
    expect(mockFiles.size).toBe(0);
  });
});

it('asks ML Kit for Japanese in that language or in Japan', async () => {
  mockScripts.length = 0;
  for (const locale of ['ja-US', 'en-JP', 'de-DE']) {
    await android.read(RECEIPT, locale);
  }
  expect(mockScripts).toEqual(['Japanese', 'Japanese', 'Latin']);
});

it.each([
  [[], null],
  [['Thank you'], null],
  [['05/01/2027'], { totalMinor: null, date: '2027-01-05' }],
  [['05/01/2027', 'Total 3.20'], { totalMinor: 320, date: '2027-01-05' }],
])('the lines %j suggest %j', async (lines, expected) => {
  const reader = createFakeReceiptReader(lines);
  expect(await suggestFromPhoto(reader, RECEIPT, context)).toEqual(expected);
});
