import { MAX_UNREAD_COUNT } from '../../rules/chat.js';
import { formatHandle, formatTime } from './format';

/** Returns the date of `instant`, or null if it is today's. */
export function formatEarlierDay(instant) {
  const date = new Date(instant);
  const today = new Date();
  if (date.toDateString() === today.toDateString()) return null;
  const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
}

export function formatSentAt(instant) {
  return [formatEarlierDay(instant), formatTime(instant)].filter(Boolean).join(', ');
}

export function formatSender(message, viewerId) {
  return message.senderId === viewerId ? 'You' : formatHandle(message.sender);
}

/** Who sent what, in one line. */
export function summarizeMessage(message, viewerId) {
  const content = [message.photoUrl && 'Photo', message.text].filter(Boolean).join(' · ');
  return `${formatSender(message, viewerId)}: ${content}`;
}

/** Adds an unread count to a screen reader's label. */
export function appendUnreadCount(label, unreadCount) {
  if (unreadCount === 0) return label;
  return `${label}, ${unreadCount}${unreadCount < MAX_UNREAD_COUNT ? '' : ' or more'} unread`;
}
