/** Characters kept before a match, so that it falls within the lines that a row shows. */
const LEADING_CONTEXT_LENGTH = 36;

function normalizeForSearch(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** Returns the first of `texts` that holds `searchText`, starting shortly before the match. */
export function findExcerpt(texts: readonly string[], searchText: string): string | null {
  for (const text of texts) {
    const matchIndex = normalizeForSearch(text).indexOf(normalizeForSearch(searchText));
    if (matchIndex < 0) continue;
    const wordStartIndex = text.lastIndexOf(' ', matchIndex - LEADING_CONTEXT_LENGTH) + 1;
    return matchIndex > LEADING_CONTEXT_LENGTH && wordStartIndex > 0 ? `…${text.slice(wordStartIndex)}` : text;
  }
  return null;
}
