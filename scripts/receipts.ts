// Prints the total and date that the parser finds in each receipt of a JSON Lines file.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseReceipt } from '../src/formats/receipt';

const receiptSchema = z.object({
  id: z.union([z.string(), z.number()]),
  locale: z.string(),
  currency: z.string(),
  boxes: z.array(
    z.object({
      text: z.string(),
      x: z.number(),
      y: z.number(),
      width: z.number(),
      height: z.number(),
    }),
  ),
});

function fail(place: string, error: unknown): void {
  const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
  console.error(`${place}: ${reason}`);
  process.exitCode = 1;
}

function printReceipts(file: string): void {
  const lines = readFileSync(file, 'utf8').split('\n');
  lines.forEach((line, index) => {
    if (!line.trim()) return;
    try {
      const { id, boxes, ...context } = receiptSchema.parse(
        JSON.parse(line.trim()),
      );
      console.log(JSON.stringify({ id, ...parseReceipt(boxes, context) }));
    } catch (error) {
      fail(`${file}, line ${index + 1}`, error);
    }
  });
}

const file = process.argv[2];
if (file) {
  try {
    printReceipts(file);
  } catch (error) {
    fail(file, error);
  }
} else {
  fail('Usage', 'npm run -s receipts -- FILE.jsonl');
}
