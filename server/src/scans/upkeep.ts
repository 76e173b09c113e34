import type { Context } from '../context';

export async function tidyScans(_context: Context): Promise<void> {}
