import type { ChildProcess } from 'node:child_process';
import type { ScanFailure } from '@dental/core/api/scans';
import { MINUTE, SECOND } from '@dental/core/duration';
import { forkProcess } from '../fork-process';
import type { WrittenLine } from '@dental/core/list-reading/rows';
import { STOP_SIGNALS } from '../stop-signals';
import { ReadingFailed, type ListReader } from './list-reader';

export type ReaderAnswer = { lines: WrittenLine[] } | { failure: ScanFailure };

/** From handing a photo in, so the wait in the queue counts. */
export const READING_DEADLINE = MINUTE;

interface Reading {
  photo: Buffer;
  finish(answer: ReaderAnswer): void;
}

/** Reads one photo at a time in a process of its own, which yields to orders and can die without harm. */
export function photoReader({
  deadline = READING_DEADLINE,
  mostInQueue = 15,
  idleTime = MINUTE,
  closingTime = 20 * SECOND,
} = {}): ListReader {
  /** The first is the one being read. */
  const queue: Reading[] = [];
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let isClosed = false;
  let onEmpty: (() => void) | undefined;

  function stopChild(): void {
    clearTimeout(idleTimer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function giveUp(failure: ScanFailure): void {
    stopChild();
    queue[0]?.finish({ failure });
  }

  /** The process ignores these signals once it has loaded, so one that they ended had not begun to read. */
  function onExit(signal: NodeJS.Signals | null): void {
    if (!signal || !STOP_SIGNALS.includes(signal)) return giveUp('interrupted');
    stopChild();
    readNext();
  }

  function startChild(): ChildProcess {
    const started = forkProcess(import.meta.url, 'reader');
    return started
      .on('message', (answer: ReaderAnswer) => child === started && queue[0]?.finish(answer))
      .on('exit', (_code, signal) => child === started && onExit(signal))
      .on('error', () => child === started && giveUp('interrupted'));
  }

  function readNext(): void {
    clearTimeout(idleTimer);
    if (queue.length === 0) onEmpty?.();
    if (isClosed) queue[0]?.finish({ failure: 'interrupted' });
    // Sending fails only if the process has ended, and its exit says why.
    else if (queue[0]) (child ??= startChild()).send(queue[0].photo, () => undefined);
    else idleTimer = setTimeout(stopChild, idleTime);
  }

  return {
    read: (photo) =>
      new Promise((resolve, reject) => {
        if (queue.length >= mostInQueue) throw new ReadingFailed('busy');
        // Deadlines fall in the queue's order, so the photo whose time is up is always the first.
        const timer = setTimeout(() => giveUp('too_slow'), deadline);
        const finish = (answer: ReaderAnswer): void => {
          clearTimeout(timer);
          queue.shift();
          if ('lines' in answer) resolve(answer.lines);
          else reject(new ReadingFailed(answer.failure));
          readNext();
        };
        if (queue.push({ photo, finish }) === 1) readNext();
      }),
    close: async () => {
      if (queue.length > 0)
        await new Promise<void>((resolve) => {
          onEmpty = resolve;
          setTimeout(resolve, closingTime).unref();
        });
      isClosed = true;
      giveUp('interrupted');
    },
  };
}
