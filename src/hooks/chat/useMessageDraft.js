import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { AppError } from '../../../rules/errors.js';
import { messageSchema } from '../../../rules/schemas/chat.js';
import { cleanMultilineText } from '../../../rules/text.js';
import { sendMessage } from '../../api/chat';
import { useRealtime } from '../../context/RealtimeContext';
import { createUuid } from '../../utils/createUuid';
import { cacheMessage } from './useMessages';

const EMPTY_DRAFT = { text: '', photoUrl: null };

function parseMessage(input) {
  const { data, error } = messageSchema.safeParse(input);
  if (error) throw new AppError('invalid_input', error.issues[0].message);
  return data;
}

/** Returns what the user has added to the draft while `sentDraft` was on its way. */
function removeSentContent(draft, sentDraft) {
  return {
    text: draft.text.startsWith(sentDraft.text)
      ? draft.text.slice(sentDraft.text.length)
      : draft.text,
    photoUrl: draft.photoUrl === sentDraft.photoUrl ? null : draft.photoUrl,
  };
}

/** The message that is being written. It stays until the server has stored it. */
export function useMessageDraft(threadId) {
  const realtime = useRealtime();
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  // The client id changes only with the content, so a resend after a lost reply is stored once.
  function changeDraft(getChanges) {
    const clientId = createUuid();
    setDraft((current) => ({ ...current, ...getChanges(current), clientId }));
  }

  const sending = useMutation({
    mutationFn: (sentDraft) => sendMessage(realtime, parseMessage({ threadId, ...sentDraft })),
    onSuccess(message, sentDraft) {
      cacheMessage(queryClient, message);
      changeDraft((current) => removeSentContent(current, sentDraft));
    },
    meta: { showsErrorInline: true },
  });

  function editDraft(changes) {
    if (sending.isError) sending.reset();
    changeDraft(() => changes);
  }

  return {
    draft,
    hasContent: cleanMultilineText(draft.text) !== '' || draft.photoUrl !== null,
    editDraft,
    sendDraft: () => sending.mutate(draft),
    isSending: sending.isPending,
    error: sending.error?.message,
  };
}
