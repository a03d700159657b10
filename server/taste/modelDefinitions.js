// Three questions about a person and a film, each a ModelDefinition for fitModel().
import { isLoveOrHate } from '../../rules/swipes.js';
import { estimateLoveShare, estimateSeenShare } from './baselines.js';

/** Will they love it if they watch it? */
export const LOVE_MODEL = {
  estimateBaseline: estimateLoveShare,
  getEvidence({ verdict, isSeen }) {
    if (!isLoveOrHate(verdict)) return null;
    // A vote on an unseen film is the person's own guess.
    return { label: Number(verdict === 'love'), weight: isSeen ? 1 : 0.3 };
  },
  variances: {
    constant: 2,
    year: 0.4,
    classic: 0.1,
    fame: 0.11,
    acclaim: 0.2,
    runtime: 0.04,
    subtitles: 0.1,
    tone: 0.08,
    genre: 0.16,
    language: 0.1,
    director: 0.42,
    lead: 0.1,
    series: 0.5,
  },
  favouriteGenreMean: 0.2,
  maxEvidenceCount: 1000,
};

// Genre, tone and language decide what people watch far more than whether they then love it.
const VIEWING_VARIANCES = {
  constant: 4,
  year: 0.3,
  classic: 0.3,
  fame: 0.2,
  acclaim: 0.02,
  runtime: 0.04,
  subtitles: 0.4,
  tone: 0.15,
  genre: 0.25,
  language: 0.8,
  director: 2,
  lead: 0.2,
  series: 0.5,
};

/** Have they seen it? */
export const SEEN_MODEL = {
  estimateBaseline: estimateSeenShare,
  getEvidence({ verdict, isSeen, isVote }) {
    // At full weight, a run of hates would bring more of the same into the feed.
    if (isSeen) return { label: 1, weight: verdict === 'hate' ? 0.2 : 1 };
    // Outside a session, people skip or save the films that they have not seen.
    return isVote ? null : { label: 0, weight: 1 };
  },
  variances: VIEWING_VARIANCES,
  means: { year: 0.3 },
  favouriteGenreMean: 0.6,
  maxEvidenceCount: 500,
  isRelative: true,
};

/** Would they choose to watch it? */
export const CHOICE_MODEL = {
  estimateBaseline: estimateSeenShare,
  getEvidence({ verdict, isSaved, isSeen, isVote }) {
    if (isSaved || verdict === 'love') return { label: 1, weight: 1 };
    if (verdict === 'hate') return { label: 0, weight: 1 };
    if (isSeen) return { label: 1, weight: 0.3 };
    // A skip is "Not tonight" in a session. Elsewhere it passes over the chance to save the film.
    return { label: 0, weight: isVote ? 0.5 : 0.3 };
  },
  // The films that people already love are older than the one that they would choose next.
  variances: { ...VIEWING_VARIANCES, year: 0.04 },
  // Until they show otherwise, people choose recent, accessible films.
  means: {
    year: 0.7,
    classic: -1,
    runtime: -0.2,
    subtitles: -0.7,
    'tone:arthouse': -0.4,
    'tone:dark': -0.15,
    // Those who want these genres name them as favourites.
    'genre:Animation': -0.4,
    'genre:Documentary': -1.5,
    'genre:Family': -0.3,
    'genre:Horror': -0.3,
    'genre:Musical': -0.7,
  },
  favouriteGenreMean: 0.8,
  maxEvidenceCount: 500,
  isRelative: true,
};
