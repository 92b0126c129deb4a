interface Job<Result> {
  result: Promise<Result>;
  controller: AbortController;
  waiting: number;
}

export const cancelled = () => Object.assign(new Error('Cancelled.'), { name: 'AbortError' });

/** Callers that ask for one key at the same time share one job, which stops when all have left. */
export function createSharedWork<Result>() {
  const jobs = new Map<string, Job<Result>>();

  function start(key: string, work: (signal: AbortSignal) => Promise<Result>) {
    const controller = new AbortController();
    const job = { result: work(controller.signal), controller, waiting: 0 };
    jobs.set(key, job);
    return job;
  }

  return (key: string, work: (signal: AbortSignal) => Promise<Result>, signal?: AbortSignal) =>
    new Promise<Result>((resolve, reject) => {
      if (signal?.aborted) return reject(cancelled());
      const job = jobs.get(key) ?? start(key, work);
      const forget = () => jobs.get(key) === job && jobs.delete(key);
      const leave = () => {
        reject(cancelled());
        job.waiting -= 1;
        if (job.waiting > 0) return;
        forget();
        job.controller.abort();
      };
      job.waiting += 1;
      signal?.addEventListener('abort', leave);
      job.result
        .finally(() => {
          forget();
          signal?.removeEventListener('abort', leave);
        })
        .then(resolve, reject);
    });
}
