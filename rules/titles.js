const LETTERS_WITHOUT_DECOMPOSITION = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l', đ: 'd', ı: 'i' };

/** Returns the form in which search compares titles: no letter case, accents or punctuation. */
export function normalizeTitle(title) {
  return title
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[æœøßłđı]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter])
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
