import { MAX_UNREAD_COUNT } from '../../rules/chat.js';
import { formatUserName, formatShortDate, formatTime } from './format';

/** Returns the date of `instant`, or null if it is today's. */
export function formatEarlierDay(instant) {
  const isToday = new Date(instant).toDateString() === new Date().toDateString();
  return isToday ? null : formatShortDate(instant);
}

export function formatSentAt(instant) {
  return [formatEarlierDay(instant), formatTime(instant)].filter(Boolean).join(', ');
}

export function formatSender(message, viewerId) {
  return message.senderId === viewerId ? 'You' : formatUserName(message.sender);
}

function summarizeContent(message) {
  return [message.photoUrl && 'Photo', message.text].filter(Boolean).join(' · ');
}

/** Who sent what, in one line. */
export function summarizeMessage(message, viewerId) {
  return `${formatSender(message, viewerId)}: ${summarizeContent(message)}`;
}

/** Omits the other user's handle in a direct thread, whose title already shows it. */
export function formatThreadPreview({ tribe, lastMessage }, viewerId) {
  if (!lastMessage) return 'No messages';
  const showsSender = Boolean(tribe) || lastMessage.senderId === viewerId;
  return showsSender ? summarizeMessage(lastMessage, viewerId) : summarizeContent(lastMessage);
}

/** Adds an unread count to a screen reader's label. */
export function appendUnreadCount(label, unreadCount) {
  if (unreadCount === 0) return label;
  return `${label}, ${unreadCount}${unreadCount < MAX_UNREAD_COUNT ? '' : ' or more'} unread`;
}
