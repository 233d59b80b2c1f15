import { swatches } from '../../theme';

/** The least used swatch, so that new accounts and categories can be told apart. */
export function nextColour(records: readonly { colour: string }[]): string {
  const uses = (colour: string): number =>
    records.filter(record => record.colour === colour).length;
  return Object.values<string>(swatches).reduce((best, colour) =>
    uses(colour) < uses(best) ? colour : best,
  );
}
