/** HTML that is safe to insert without escaping. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | Markup | null | false | readonly Interpolation[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeValue(value: Interpolation | undefined): string {
  if (!value) return '';
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
