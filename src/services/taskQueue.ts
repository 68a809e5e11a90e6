interface TaskQueue {
  /**
   * Runs `task` after every earlier task has settled. The returned promise may be ignored: its
   * rejection is never reported as unhandled.
   */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Keeps multi-step native operations from interleaving. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    enqueue(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
