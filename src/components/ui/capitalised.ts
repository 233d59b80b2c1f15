/** For a date as a heading: Spanish, French and Portuguese write months and weekdays in lower case. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
