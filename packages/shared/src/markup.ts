/** HTML or SVG that is safe to emit. Only `html` makes one, so plain strings are always escaped. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}
export type { Markup };

export type MarkupPart = Markup | string | number | false | null | undefined | readonly MarkupPart[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function render(part: MarkupPart): string {
  if (part === null || part === undefined || part === false) return '';
  if (part instanceof Markup) return part.toString();
  if (typeof part === 'object') return part.map(render).join('');
  return String(part).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

export function html(literals: TemplateStringsArray, ...parts: MarkupPart[]): Markup {
  return new Markup(literals.reduce((source, literal, index) => source + render(parts[index - 1]) + literal));
}
