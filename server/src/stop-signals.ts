/** Ctrl-C and a supervisor's stop. Both let the work in hand finish. */
export const STOP_SIGNALS: readonly NodeJS.Signals[] = ['SIGINT', 'SIGTERM'];
