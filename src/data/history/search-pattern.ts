/** Phone keyboards type either form of a quotation mark. */
const EQUIVALENT_MARKS = [`'‘’`, `"“”`];
const GLOB_WILDCARDS = '*?[';

function toGlobToken(character: string): string {
  const marks = EQUIVALENT_MARKS.find((group) => group.includes(character));
  if (marks) return `[${marks}]`;
  if (GLOB_WILDCARDS.includes(character)) return `[${character}]`;
  // The other case of some letters is two letters (ß, SS), which a character class cannot hold.
  const cases = [character, character.toLowerCase(), character.toUpperCase()].filter(
    (variant) => variant.length === character.length,
  );
  return new Set(cases).size > 1 ? `[${cases.join('')}]` : character;
}

/** Returns a GLOB pattern that finds `text` literally, in any case. LIKE ignores case only for ASCII letters. */
export function toSearchPattern(text: string): string {
  return `*${Array.from(text, toGlobToken).join('')}*`;
}
