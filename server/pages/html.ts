/** Text that is HTML already. */
export class Html {
  constructor(readonly source: string) {}
}

type Part = string | Html | Html[];

function sourceOf(part: Part): string {
  if (typeof part !== "string")
    return [part]
      .flat()
      .map(({ source }) => source)
      .join("");
  return part.replace(/["&'<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose plain strings stay text, in an element or a quoted attribute. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({ raw: literals }, ...parts.map(sourceOf)));
}
