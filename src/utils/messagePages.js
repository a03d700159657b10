// Updates of a thread's cached pages, whose messages run from the newest to the oldest.

export function removeMessage(pages, messageId) {
  return pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== messageId) }));
}

/** A sender gets a message twice, as the reply and as the event, and in either order. */
export function addMessage(pages, message) {
  if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return pages;
  const [newestPage, ...olderPages] = pages;
  const items = [message, ...newestPage.items].sort((a, b) => Number(b.id) - Number(a.id));
  return [{ ...newestPage, items }, ...olderPages];
}
