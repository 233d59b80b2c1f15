/** Markup that is safe to print. Only `markup` makes it. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;

/** Text is escaped, lists are joined, and `false`, `null` and `undefined` print nothing. */
export type Content =
  Html | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (typeof content === 'string' || typeof content === 'number') {
    return String(content).replace(
      /[&<>"']/g,
      character => `&#${character.charCodeAt(0)};`,
    );
  }
  return content ? content.map(sourceOf).join('') : '';
}

/** A template whose every value stays text, unless it came from this function. */
export function markup(
  parts: TemplateStringsArray,
  ...values: Content[]
): Html {
  return new Markup(
    parts.map((part, index) => part + sourceOf(values[index])).join(''),
  );
}

/** What a user typed. Right-to-left text in it cannot reorder what stands around it. */
export function typed(text: string): Html {
  return markup`<bdi>${text}</bdi>`;
}
