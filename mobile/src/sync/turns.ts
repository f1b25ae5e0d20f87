/** One task at a time, in order. Each gets a signal that `interrupt` fires. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();
  private controller = new AbortController();

  take<T>(task: (signal: AbortSignal) => Promise<T>): Promise<T> {
    const { signal } = this.controller;
    const result = this.last.then(() => task(signal));
    this.last = result.catch(() => undefined);
    return result;
  }

  /** Reaches the task under way and those that wait, but none taken later. */
  interrupt(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }
}
