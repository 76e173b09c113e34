import { SECOND } from '@dental/core/duration';

const MOMENT = SECOND / 2;

/**
 * Returns what says which step a command has reached. It is silent until the command has taken more than a
 * moment, prints at most a line a moment, and writes to standard error, which leaves the output clean.
 */
export function progressPrinter(): (step: string) => void {
  const start = performance.now();
  let lastPrinted = start;
  return (step) => {
    const now = performance.now();
    if (now - lastPrinted < MOMENT) return;
    lastPrinted = now;
    console.error(`${step}… (${((now - start) / SECOND).toFixed(1)} s)`);
  };
}
