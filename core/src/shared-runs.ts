/** One run at a time. One under way may have missed a change, so calls made during it share the next. */
export function sharingRuns<T>(work: () => Promise<T>): () => Promise<T> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<T> | undefined;
  return () => {
    if (!waiting) {
      waiting = running.then(() => {
        waiting = undefined;
        return work();
      });
      running = waiting.catch(() => undefined);
    }
    return waiting;
  };
}
