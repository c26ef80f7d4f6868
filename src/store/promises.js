/** Settles like `promise`, but rejects after `timeoutMs` or when the optional `abortSignal` fires. */
export function withTimeout(promise, timeoutMs, abortSignal) {
  let timer;
  const interruption = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No result within timeoutMs = ${timeoutMs}`)),
      timeoutMs,
    );
    abortSignal?.addEventListener('abort', () =>
      reject(new Error('abortSignal was aborted')),
    );
  });
  return Promise.race([promise, interruption]).finally(() =>
    clearTimeout(timer),
  );
}

/** The rejection handler of a best-effort call whose failure needs no response. */
export function ignoreError() {}

/** Calls `startTask` unless the Map `pendingTasks` holds a task for `key`, and returns the task's promise. */
export function deduplicateTask(pendingTasks, key, startTask) {
  if (!pendingTasks.has(key)) {
    const task = startTask().finally(() => {
      // A newer task can hold the key, if this one was removed early.
      if (pendingTasks.get(key) === task) {
        pendingTasks.delete(key);
      }
    });
    pendingTasks.set(key, task);
  }
  return pendingTasks.get(key);
}
