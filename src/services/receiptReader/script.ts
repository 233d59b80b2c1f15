/** The Japanese models also read Latin letters, but less well than the Latin ones do. */
export function expectsJapanese(locale: string): boolean {
  return /^ja\b|-JP\b/.test(locale);
}
