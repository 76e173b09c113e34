import type { FastifyBaseLogger } from 'fastify';

/** Work that outlives its request. A failure is logged, and the server waits for the rest before it stops. */
export class BackgroundWork {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: FastifyBaseLogger) {}

  run(work: Promise<unknown>): void {
    const watched: Promise<unknown> = work
      .catch((err: unknown) => this.log.error({ err }, 'background work failed'))
      .finally(() => this.running.delete(watched));
    this.running.add(watched);
  }

  async finished(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
