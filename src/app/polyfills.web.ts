import { config } from 'zod';

// Browsers have what the phone's polyfills add. But the page's content security
// policy forbids eval, which zod would otherwise try.
config({ jitless: true });
