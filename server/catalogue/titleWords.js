const LETTERS_WITHOUT_DECOMPOSITION = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l', đ: 'd', ı: 'i' };

// Each counts from 1 to 20.
const NUMERAL_SEQUENCES = [
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
   seventeen eighteen nineteen twenty`,
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx',
];
const ABBREVIATIONS = { brothers: 'bros', doctor: 'dr', mister: 'mr', saint: 'st', versus: 'vs' };

const CANONICAL_WORDS = new Map([
  ...Object.entries(ABBREVIATIONS),
  ...NUMERAL_SEQUENCES.flatMap((sequence) =>
    sequence.split(/\s+/).map((numeral, index) => [numeral, String(index + 1)]),
  ),
]);

export const ARTICLES = ['the', 'a', 'an'];
const TRAILING_ARTICLE_PATTERN = /^(.+?), (The|An?|L[ae]s?|Los|El|Il|Der|Die|Das|L')(?=$|:)/;
export const PART_WORDS = ['part', 'pt', 'chapter', 'episode', 'volume', 'vol'];

/**
 * Splits `text` into lower-case words without punctuation. Only Latin letters lose their marks,
 * because in other scripts a mark can distinguish two words.
 */
export function splitWords(text) {
  const foldedText = text
    .replace(/['‘’`´]|(?<=\p{L})\.(?=\p{L})/gu, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[æœøßłđı]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter])
    .replace(/(?<=[a-z])\p{M}+/gu, '')
    .replace(/&| \+ /g, ' and ');
  return foldedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Returns the one spelling that stands for all of a word's: "2" for "two" and "ii". */
export function getCanonicalWord(word) {
  return CANONICAL_WORDS.get(word) ?? word;
}

/** Turns "Matrix, The" into "The Matrix". */
export function moveArticleToStart(title) {
  return title.replace(TRAILING_ARTICLE_PATTERN, '$2 $1').replace(/^L' /, "L'");
}

export function removeArticle(words) {
  return words.length > 1 && ARTICLES.includes(words[0]) ? words.slice(1) : words;
}

/** Joins `words` into a key that "Dune: Part Two", "Dune II" and "dune 2" share. */
export function buildTitleKey(words) {
  // "Nine" and "9" are different films of one year.
  if (words.length === 1) return words[0];
  return (
    words
      // A single letter that starts a title is no numeral: "V/H/S".
      .map((word, index) => (index === 0 && word.length === 1 ? word : getCanonicalWord(word)))
      .filter((word, index, all) => !(PART_WORDS.includes(word) && /^\d/.test(all[index + 1])))
      .join('')
  );
}
