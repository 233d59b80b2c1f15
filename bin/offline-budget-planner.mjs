#!/usr/bin/env node
import { serve } from '../scripts/server.mjs';

// Browsers keep data per address, so another port would look like lost data.
const PORT = 4871;

try {
  const { url } = await serve(PORT);
  console.log(`Budget Planner is running at ${url}`);
  console.log('Open that address in a browser. Press Ctrl+C to stop.');
} catch (error) {
  if (!(
    error instanceof Error &&
    'code' in error &&
    error.code === 'EADDRINUSE'
  )) {
    throw error;
  }
  console.error(
    `Port ${PORT} is in use, perhaps by another copy of Budget Planner. ` +
      'Close that program and try again. Your data belongs to this port, so no other is used.',
  );
  process.exitCode = 1;
}
