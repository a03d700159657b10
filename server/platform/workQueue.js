import PQueue from 'p-queue';
import { AppError } from '../../rules/errors.js';

export const MAX_WAITING_TASKS_PER_USER = 500;

/**
 * Runs at most `concurrency` tasks at once in this process, and at most `userConcurrency` of one
 * user. A user's other tasks wait in a queue of their own, so they delay nobody else's.
 */
export function createWorkQueue({ concurrency = Infinity, userConcurrency = 1 }) {
  const sharedQueue = new PQueue({ concurrency });
  const queuesByUserId = new Map();

  function getUserQueue(userId) {
    if (!queuesByUserId.has(userId)) {
      const queue = new PQueue({ concurrency: userConcurrency });
      queue.once('idle', () => queuesByUserId.delete(userId));
      queuesByUserId.set(userId, queue);
    }
    return queuesByUserId.get(userId);
  }

  return {
    /** Resolves to the result of `task()`. Throws `rate_limited` if the user's queue is full. */
    async runTask(userId, task) {
      const userQueue = getUserQueue(userId);
      if (userQueue.size >= MAX_WAITING_TASKS_PER_USER) {
        throw new AppError('rate_limited', undefined, { retryAfterSeconds: 1 });
      }
      return userQueue.add(() => sharedQueue.add(task));
    },
  };
}
