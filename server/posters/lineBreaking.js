// An extra line must enlarge the type by this factor, so short titles stay on one line.
const EXTRA_LINE_PENALTY = 1.08;
const MAX_PENALIZED_LINE_COUNT = 3;

// A break after "Star Wars:" reads better than a balanced one, and is worth slightly smaller type.
const SUBTITLE_BREAK_BONUS = 1.35;

function measureLine(words, spaceWidth) {
  return words.reduce((sum, word) => sum + word.width, 0) + spaceWidth * (words.length - 1);
}

function wrapWords(words, spaceWidth, maxWidth) {
  const lines = [];
  for (const word of words) {
    const lastLine = lines.at(-1);
    if (lastLine && measureLine([...lastLine, word], spaceWidth) <= maxWidth) lastLine.push(word);
    else lines.push([word]);
  }
  return lines;
}

// The widest line of any wrapping is a run of consecutive words, so only these widths matter.
function listLineWidths(words, spaceWidth) {
  const widths = words.flatMap((_first, start) =>
    words
      .slice(start)
      .map((_last, index) => measureLine(words.slice(start, start + index + 1), spaceWidth)),
  );
  return [...new Set(widths)].sort((a, b) => a - b);
}

/** Returns the most balanced wrapping of `words` for each possible line count. */
function listWrappings(words, spaceWidth) {
  const wrappingsByLineCount = new Map();
  for (const maxWidth of listLineWidths(words, spaceWidth)) {
    const lines = wrapWords(words, spaceWidth, maxWidth);
    if (!wrappingsByLineCount.has(lines.length)) wrappingsByLineCount.set(lines.length, lines);
  }
  return [...wrappingsByLineCount.values()];
}

/** Returns the wrappings that break after the first colon. */
function listSubtitleWrappings(words, spaceWidth) {
  const subtitleIndex = words.findIndex((word) => word.text.endsWith(':')) + 1;
  if (subtitleIndex === 0) return [];
  const subtitleWrappings = listWrappings(words.slice(subtitleIndex), spaceWidth);
  return listWrappings(words.slice(0, subtitleIndex), spaceWidth).flatMap((mainLines) =>
    subtitleWrappings.map((subtitleLines) => [...mainLines, ...subtitleLines]),
  );
}

/**
 * Chooses the line breaks and the font size at which `words` best fill `box` without leaving it.
 * `words` are `{ text, width }`; `width` and `spaceWidth` are multiples of the font size.
 * @returns {{ lines: string[], fontSize: number }}
 */
export function fitLines({ words, spaceWidth, box, lineHeight, maxSize }) {
  function scoreWrapping(lines, bonus) {
    const width = Math.max(...lines.map((line) => measureLine(line, spaceWidth)));
    const height = lines.length * lineHeight;
    const fontSize = Math.min(maxSize, box.width / width, box.height / height);
    const penalty = EXTRA_LINE_PENALTY ** Math.min(lines.length, MAX_PENALIZED_LINE_COUNT);
    return { lines, fontSize, score: (fontSize * bonus) / penalty };
  }

  const candidates = [
    ...listWrappings(words, spaceWidth).map((lines) => scoreWrapping(lines, 1)),
    ...listSubtitleWrappings(words, spaceWidth).map((lines) =>
      scoreWrapping(lines, SUBTITLE_BREAK_BONUS),
    ),
  ];
  const best = candidates.reduce((a, b) => (b.score > a.score ? b : a));
  return {
    lines: best.lines.map((line) => line.map((word) => word.text).join(' ')),
    fontSize: best.fontSize,
  };
}
