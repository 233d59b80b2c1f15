import fc from 'fast-check';
import { FakeFiles } from '../../services/files/fake';
import { FakeSpareNote } from '../../services/spareNote/fake';
import { RecordFiles } from './recordFiles';

const recordWith = (failedAttempts: number) => ({
  credentials: {
    pinHash: 'pin',
    pinSalt: 'salt',
    recoveryHash: 'code',
    recoverySalt: 'salt',
    biometricsEnabled: false,
  },
  tries: {
    pin: { failedAttempts, lockedUntil: null },
    recovery: { failedAttempts: 0, lockedUntil: null },
  },
});

const recordsIn = (files: FakeFiles) =>
  new RecordFiles(files, new FakeSpareNote());
const storedCount = async (files: FakeFiles) =>
  (await recordsIn(files).read())?.tries.pin.failedAttempts ?? 0;

it('never loses the record or goes back, whichever writes fail or are cut off', async () => {
  const failure = fc.constantFrom(null, null, 'before', 'halfway', 'after');
  const step = fc.record({
    failures: fc.array(failure, { maxLength: 4 }),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async steps => {
      const files = new FakeFiles();
      let store = recordsIn(files);
      let committed = 0;
      for (const [index, { failures, restart }] of steps.entries()) {
        const coming = [...failures];
        files.failure = operation =>
          operation === 'read' ? null : (coming.shift() ?? null);
        await store.write(recordWith(index + 1)).then(
          () => (committed = index + 1),
          () => {},
        );
        expect(await storedCount(files)).toBeGreaterThanOrEqual(committed);
        if (restart) {
          store = recordsIn(files);
          await store.read();
        }
      }
    }),
    { numRuns: 300 },
  );
});

it.each(['lock/record-0', 'lock/record-1'])(
  'has the newest count although %s is damaged',
  async path => {
    const files = new FakeFiles();
    const store = recordsIn(files);
    await store.write(recordWith(1));
    await store.write(recordWith(2));
    files.contents.set(path, '');
    expect(await storedCount(files)).toBe(2);
  },
);

it.each([
  ['both are empty', { 'lock/record-0': '', 'lock/record-1': '' }],
  ['the only one is damaged', { 'lock/record-0': '12\n{"generation":' }],
])('does not take it for "no PIN" when %s', async (_, contents) => {
  await expect(
    storedCount(new FakeFiles(Object.entries(contents))),
  ).rejects.toThrow('cannot be read');
});
