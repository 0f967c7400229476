/** Runs asynchronous tasks one at a time, in order. A task that rejects does not affect the next. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }
}
