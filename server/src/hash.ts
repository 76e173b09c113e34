import { hash } from 'node:crypto';

export function sha256(contents: string | Buffer): string {
  return hash('sha256', contents, 'base64url');
}
