export const SHORTEST_PIN = 4;
export const LONGEST_PIN = 6;

export function isPin(text: string): boolean {
  return new RegExp(`^\\d{${SHORTEST_PIN},${LONGEST_PIN}}$`).test(text);
}
