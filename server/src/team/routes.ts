import type { Context } from '../context';
import type { Router } from '../http/router';

export function serveTeam(_route: Router, _context: Context): void {}
