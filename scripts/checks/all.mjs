// Runs every check, a few at a time. A check's output is shown only if it does not pass.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import { SKIPPED } from './exitCodes.mjs';

/**
 * @typedef {{ passed: number, failed: number, skipped: number }} Tally
 * @typedef {{ name: string, command: string, tally?: () => Tally }} Check
 */

const reports = '.cache/reports';
const lanes = Math.max(2, Math.floor(os.availableParallelism() / 2));

/** @param {string} name */
const readReport = name =>
  JSON.parse(fs.readFileSync(`${reports}/${name}.json`, 'utf8'));

/**
 * The longest starts first, and the quick ones report while it runs.
 *
 * @type {Check[]}
 */
const checks = [
  {
    name: 'Browser flows',
    command: `node scripts/checks/installChromium.mjs && npm run -s e2e -- --workers ${lanes} --reporter dot,json`,
    tally() {
      const { expected, unexpected, skipped } = readReport('e2e').stats;
      return { passed: expected, failed: unexpected, skipped };
    },
  },
  { name: 'Prettier', command: 'prettier --check .' },
  { name: 'ESLint', command: 'npm run -s lint -- .' },
  { name: 'Unused code', command: 'knip' },
  { name: 'TypeScript', command: 'npm run -s typecheck' },
  {
    name: 'Jest',
    command: `jest --ci --maxWorkers ${lanes} --json --outputFile ${reports}/jest.json`,
    tally() {
      const report = readReport('jest');
      return {
        passed: report.numPassedTests,
        failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
        skipped: report.numPendingTests + report.numTodoTests,
      };
    },
  },
  {
    name: 'Autolinking and codegen',
    command: 'node scripts/checks/autolinking.mjs',
  },
  { name: 'Android bundle', command: 'node scripts/checks/bundle.mjs android' },
  { name: 'iOS bundle', command: 'node scripts/checks/bundle.mjs ios' },
];

/**
 * A test runner counts its tests; any other check counts as one.
 *
 * @param {Check} check
 * @param {number | null} exitCode
 * @returns {Tally}
 */
function tallyOf(check, exitCode) {
  if (exitCode === SKIPPED) {
    return { passed: 0, failed: 0, skipped: 1 };
  }
  const succeeded = exitCode === 0;
  const whole = { passed: +succeeded, failed: +!succeeded, skipped: 0 };
  try {
    const tally = check.tally?.() ?? whole;
    return { ...tally, failed: Math.max(tally.failed, whole.failed) };
  } catch {
    // The runner stopped before it wrote its report.
    return { passed: 0, failed: 1, skipped: 0 };
  }
}

/**
 * @param {Tally} tally
 * @returns {string}
 */
function describe({ passed, failed, skipped }) {
  const skips = skipped > 0 ? `, ${skipped} skipped` : '';
  return `${passed} passed, ${failed} failed${skips}`;
}

/**
 * @param {Check} check
 * @returns {Promise<Tally>}
 */
async function run(check) {
  const started = performance.now();
  const child = spawn(check.command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: `${reports}/e2e.json` },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const [exitCode] = await once(child, 'close');

  const tally = tallyOf(check, exitCode);
  const seconds = ((performance.now() - started) / 1000).toFixed(0);
  if (exitCode !== 0) {
    console.log(`\n--- ${check.name} ---\n${output}`);
  }
  console.log(
    tally.failed > 0 ? 'FAIL' : 'ok  ',
    check.name.padEnd(24),
    `${seconds.padStart(4)} s`,
    check.tally || tally.skipped ? ` (${describe(tally)})` : '',
  );
  return tally;
}

fs.rmSync(reports, { recursive: true, force: true });
fs.mkdirSync(reports, { recursive: true });
console.log(`Running ${checks.length} checks, ${lanes} at a time.`);

const total = { passed: 0, failed: 0, skipped: 0 };
const queue = checks.values();
await Promise.all(
  Array.from({ length: lanes }, async () => {
    for (const check of queue) {
      const { passed, failed, skipped } = await run(check);
      total.passed += passed;
      total.failed += failed;
      total.skipped += skipped;
    }
  }),
);
console.log(describe(total));
process.exitCode = total.failed > 0 ? 1 : 0;
