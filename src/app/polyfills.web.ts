// Browsers already have everything that the phone's polyfills add.
export {};
