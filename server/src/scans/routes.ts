import type { Context } from '../context';
import type { Router } from '../http/router';

export function serveScans(_route: Router, _context: Context): void {}
