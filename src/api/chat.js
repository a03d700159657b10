const MESSAGE_PAGE_SIZE = 40;

export const fetchThreads = (api, cursor) => api.get('/threads', { params: { cursor } });

export const fetchUnreadThreadCount = (api) => api.get('/threads/unread');

export const fetchThread = (api, threadId) => api.get(`/threads/${threadId}`);

export const openDirectThread = (api, userId) =>
  api.put(`/threads/direct/${encodeURIComponent(userId)}`);

export const fetchMessages = (api, threadId, cursor) =>
  api.get(`/threads/${threadId}/messages`, { params: { cursor, limit: MESSAGE_PAGE_SIZE } });

export const markThreadRead = (api, threadId, messageId) =>
  api.post(`/threads/${threadId}/read`, { messageId });

export const sendMessage = (realtime, message) => realtime.request({ type: 'message', ...message });
