import type { Context } from '../context';

export async function sendPendingNotices(_context: Context): Promise<void> {}
