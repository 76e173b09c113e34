import type { Context } from '../context';
import type { Router } from '../http/router';

export function serveLists(_route: Router, _context: Context): void {}
