import type { Log } from './log';

/** Work that goes on behind a reply. A failure is logged, and shutting down waits for what is running. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: Log) {}

  /** The promise never rejects. */
  run(name: string, work: () => Promise<unknown>): Promise<unknown> {
    const task = work()
      .catch((error) => this.log.error(`${name} failed`, error))
      .finally(() => this.running.delete(task));
    this.running.add(task);
    return task;
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
