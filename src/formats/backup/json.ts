import type { Steps } from '../steps';

const SLICE_LENGTH = 128 * 1024;

const codeOf = (character: string): number => character.charCodeAt(0);
const QUOTE = codeOf('"');
const BACKSLASH = codeOf('\\');
const COMMA = codeOf(',');
const OPEN_LIST = codeOf('[');
const CLOSE_LIST = codeOf(']');
const OPEN_OBJECT = codeOf('{');
const CLOSE_OBJECT = codeOf('}');

/** The place of the quote that ends the string which opens at `start`, or the text's length. */
function endOfString(text: string, start: number): number {
  let end = start;
  let escapes;
  do {
    end = text.indexOf('"', end + 1);
    escapes = 0;
    while (text.charCodeAt(end - escapes - 1) === BACKSLASH) {
      escapes += 1;
    }
  } while (escapes % 2 === 1);
  return end < 0 ? text.length : end;
}

/** From `start` inside a list or object, the place of its end, or of its first own comma from `least` on. */
function endOfSlice(text: string, start: number, least: number): number {
  let depth = 0;
  for (let at = start; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      at = endOfString(text, at);
    } else if (code === COMMA) {
      if (depth === 0 && at >= least) {
        return at;
      }
    } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      depth += 1;
    } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      if (depth === 0) {
        return at;
      }
      depth -= 1;
    }
  }
  throw new SyntaxError('A list or object is not closed');
}

/** Parses the list or object that opens at `start`, a run of its members at a time. */
function* parseMembers(
  text: string,
  start: number,
  sliceLength: number,
): Steps<{ value: unknown; end: number }> {
  const isList = text[start] === '[';
  const runs = [];
  let end = start;
  do {
    const from = end + 1;
    end = endOfSlice(text, from, from + sliceLength);
    const closer = text[end] !== ',' ? text[end] : isList ? ']' : '}';
    const run = JSON.parse(`${text[start]}${text.slice(from, end)}${closer}`);
    const parsed = isList ? run : Object.entries(run);
    if (parsed.length === 0 && [text[from - 1], text[end]].includes(',')) {
      throw new SyntaxError('A comma stands alone');
    }
    runs.push(parsed);
    yield end / text.length;
  } while (text[end] === ',');
  const members = runs.flat();
  return { value: isList ? members : Object.fromEntries(members), end };
}

/**
 * What `JSON.parse` gives for the text of an object, without its one long step.
 * Each list or object directly inside is parsed in slices, and a number stands in for it meanwhile.
 */
export function* parseJsonObject(
  text: string,
  sliceLength = SLICE_LENGTH,
): Steps<Record<string, unknown>> {
  const values: unknown[] = [];
  let outline = '';
  let copied = 0;
  for (let at = 1; at < text.length; at += 1) {
    if (text[at] === '"') {
      at = endOfString(text, at);
    } else if (text[at] === '[' || text[at] === '{') {
      const { value, end } = yield* parseMembers(text, at, sliceLength);
      outline += `${text.slice(copied, at)}[${values.push(value) - 1}]`;
      at = end;
      copied = end + 1;
    }
  }
  return Object.fromEntries(
    Object.entries(JSON.parse(outline + text.slice(copied))).map(
      ([key, value]) => [key, Array.isArray(value) ? values[value[0]] : value],
    ),
  );
}
