import { formatCount, formatTime } from './format';

export const VISIBILITY_LABELS = { public: 'Public', private: 'Private' };

export function formatTribeFacts({ visibility, memberCount }) {
  return `${VISIBILITY_LABELS[visibility]} · ${formatCount(memberCount, 'member')}`;
}

/** Formats a party's start in the device's time zone. */
export function formatPartyTime(instant) {
  const dayFormat = { weekday: 'short', day: 'numeric', month: 'short' };
  return `${new Date(instant).toLocaleDateString(undefined, dayFormat)} · ${formatTime(instant)}`;
}
