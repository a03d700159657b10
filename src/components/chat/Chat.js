import { Fragment } from 'react';
import Composer from './Composer';
import MessageList from './MessageList';

/** A thread's history above its composer. It fills its parent. */
export default function Chat({ threadId }) {
  // The key keeps a draft from following the user into another thread.
  return (
    <Fragment key={threadId}>
      <MessageList threadId={threadId} />
      <Composer threadId={threadId} />
    </Fragment>
  );
}
