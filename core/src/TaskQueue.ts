/** Runs asynchronous tasks one at a time, in order. A failed task does not affect later ones. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
