import { formatCount, formatShortDate, formatTime } from './format';

export const VISIBILITY_LABELS = { public: 'Public', private: 'Private' };

export function formatTribeFacts({ visibility, memberCount }) {
  return `${VISIBILITY_LABELS[visibility]} · ${formatCount(memberCount, 'member')}`;
}

/** Formats a party's start in the device's time zone. */
export function formatPartyTime(instant) {
  return `${formatShortDate(instant, { weekday: 'short' })} · ${formatTime(instant)}`;
}
