import type { ReceiptReader } from './types';

/** The bundler picks index.android.ts, index.ios.ts or index.web.ts. */
export declare const receiptReader: ReceiptReader;
