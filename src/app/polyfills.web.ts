// Browsers have what the phone's polyfills add. But the page's content security
// policy forbids eval, so zod has to be set up before any other schema is built.
import '../ledger/schema';
