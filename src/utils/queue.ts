type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another. A failed job rejects for its own caller and does not stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
