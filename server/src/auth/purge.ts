import type { Context } from '../context';

export async function purgeDeletedAccounts(_context: Context): Promise<void> {}
