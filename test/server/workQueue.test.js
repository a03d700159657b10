import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as nextTick } from 'node:timers/promises';
import { createWorkQueue, MAX_WAITING_TASKS_PER_USER } from '../../server/platform/workQueue.js';

/** Queues one task for each of `userIds`. Returns their start order and peak concurrency. */
async function runTasks(queue, userIds) {
  const startOrder = [];
  let runningCount = 0;
  let peakCount = 0;
  const tasks = userIds.map((userId) =>
    queue.runTask(userId, async () => {
      startOrder.push(userId);
      runningCount += 1;
      peakCount = Math.max(peakCount, runningCount);
      await nextTick();
      runningCount -= 1;
    }),
  );
  await Promise.all(tasks);
  return { startOrder, peakCount };
}

describe('a work queue', () => {
  it("runs one user's tasks one at a time", async () => {
    const { peakCount } = await runTasks(createWorkQueue({ concurrency: 2 }), ['a', 'a', 'a']);
    assert.equal(peakCount, 1);
  });

  it("runs different users' tasks up to its concurrency", async () => {
    const { peakCount } = await runTasks(createWorkQueue({ concurrency: 2 }), ['a', 'b', 'c']);
    assert.equal(peakCount, 2);
  });

  it("starts a user's task ahead of another user's backlog", async () => {
    const queue = createWorkQueue({ concurrency: 1 });
    const { startOrder } = await runTasks(queue, ['a', 'a', 'a', 'b']);
    assert.deepEqual(startOrder, ['a', 'b', 'a', 'a']);
  });

  it('goes on after a task fails', async () => {
    const queue = createWorkQueue({ concurrency: 1 });
    const failingTask = queue.runTask('a', () => Promise.reject(new Error('Task failed')));
    const nextTask = queue.runTask('a', () => 'result');
    await assert.rejects(failingTask, /Task failed/);
    assert.equal(await nextTask, 'result');
  });

  it("refuses a task when the user's queue is full", async () => {
    const userIds = Array(MAX_WAITING_TASKS_PER_USER + 2).fill('a');
    await assert.rejects(runTasks(createWorkQueue({ concurrency: 1 }), userIds), {
      code: 'rate_limited',
      details: { retryAfterSeconds: 1 },
    });
  });
});
