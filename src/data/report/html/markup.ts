/** HTML that is safe to embed. Only `markup` creates it, so a plain string is always escaped. */
export interface Markup {
  readonly html: string;
}

/** `null`, `undefined` and `false` render nothing. */
export type Content = Markup | string | number | null | undefined | false | readonly Content[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function renderContent(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content === 'number') return String(content);
  if (typeof content === 'string') return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  return 'html' in content ? content.html : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: literals.map((literal, index) => literal + renderContent(contents[index])).join('') };
}
