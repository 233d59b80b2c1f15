import { readFileSync, writeFileSync } from 'node:fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { stagePdf } from '.';
import { paperOf } from '../../formats/report/paper';
import { phone } from '../../testing/phoneSheets';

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
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const job = { name: 'report-2027.pdf', html: '<p>Hi', paper: paperOf('DE') };
const generate = jest.mocked(generatePDF);

/** The library reports success whatever became of its file. */
function printAs(contents: string | null) {
  generate.mockImplementation(async () => {
    const filePath = `${phone.temporary}/PDF_123.pdf`;
    if (contents !== null) writeFileSync(filePath, contents);
    return { filePath };
  });
}

afterEach(() => jest.useRealTimers());

it('prints on white paper of the region, and hands the file over under its own name', async () => {
  printAs('%PDF-1.4');
  await (
    await stagePdf(job)
  )('save');
  expect(generate.mock.lastCall?.[0]).toMatchObject({
    html: job.html,
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
  expect(phone.received).toEqual([
    { name: job.name, bytes: Buffer.from('%PDF-1.4') },
  ]);
  expect(phone.files()).toEqual([]);
});

it.each([
  ['', 'empty'],
  [null, 'ENOENT'],
])('fails if the file holds %j', async (contents, message) => {
  printAs(contents);
  await expect(stagePdf(job)).rejects.toThrow(message);
  expect(phone.files()).toEqual([]);
});

it('gives up on a page that never loads', async () => {
  jest.useFakeTimers();
  generate.mockReturnValue(new Promise(() => {}));
  const outcome = stagePdf(job).catch(error => error.message);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatch('too long');
});

it('uses a library that keeps the report out of Android’s log', () => {
  const source = readFileSync(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    'utf8',
  );
  expect(source).not.toMatch(/Log\..*\$\{?(options|html)/);
});
