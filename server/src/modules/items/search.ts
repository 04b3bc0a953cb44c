import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

// Text is tokenised here and not by PostgreSQL's parser, which reads "2-on-1" as a negative
// number, drops emoji, and does not match it with "2v1".

const MAX_TOKEN_LENGTH = 64;

/** Letters that Unicode normalisation does not decompose. */
const LETTER_FOLDINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** "2-on-1", "2 on 1", "2v1", "2 vs. 1". */
const MATCHUP_PATTERN = /(?<!\d)(\d{1,2})[\s\p{Pd}]*(?:on|versus|vs?\.?)[\s\p{Pd}]*(\d{1,2})/gu;

/** An emoji, flag, percent sign or character of a script without spaces, or else a word. */
const TOKEN_PATTERN =
  /\p{RI}{2}|[\p{Extended_Pictographic}%\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])[\p{L}\p{N}])+/gu;

/** Removes the differences of case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/\P{ASCII}/gu, (letter) => LETTER_FOLDINGS[letter] ?? letter);
}

/** The tokens of each space-separated word: "warm-up now" gives [[warm, up], [now]]. */
function splitWords(foldedText: string): string[][] {
  return foldedText
    .split(/\s+/)
    .map((word): string[] => word.match(TOKEN_PATTERN) ?? [])
    .filter((tokens) => tokens.length > 0);
}

function truncateToken(token: string): string {
  return [...token].slice(0, MAX_TOKEN_LENGTH).join('');
}

/** The value of `items.searchVector`. Matchups are indexed in every spelling, for partial input. */
export function createSearchVector(texts: string[]): SQL {
  const expandedText = foldText(texts.join(' | ')).replace(
    MATCHUP_PATTERN,
    ' $& $1v$2 $1-vs-$2 $1-on-$2 ',
  );
  const tokens = splitWords(expandedText).flatMap((parts) => [...parts, parts.join('')]);
  return sql`array_to_tsvector(${sql.param([...new Set(tokens.map(truncateToken))])}::text[])`;
}

/** Tokens hold no quote or backslash, so quoting them is enough to keep them literal. */
function formatPrefix(token: string): string {
  return `'${truncateToken(token)}':*`;
}

/** Matches all of `terms`, or their tokens written as one word: "warm up" also finds "warmup". */
function formatConjunction(terms: string[], tokens: string[]): string {
  const conjunction = terms.join(' & ');
  return terms.length === 1 ? conjunction : `(${conjunction} | ${formatPrefix(tokens.join(''))})`;
}

/** Holds when every word of `search` is a prefix of a word of the item. */
export function matchSearch(searchVector: AnyColumn, search: string): SQL {
  const tokenGroups = splitWords(foldText(search).replace(MATCHUP_PATTERN, ' $1v$2 '));
  if (tokenGroups.length === 0) return sql`false`;

  const terms = tokenGroups.map((tokens) => formatConjunction(tokens.map(formatPrefix), tokens));
  return sql`${searchVector} @@ ${formatConjunction(terms, tokenGroups.flat())}::tsquery`;
}
