import { MEGABYTE } from '@dental/core/api/admin';
import type { FastifyError, FastifyRequest } from 'fastify';
import { sha256 } from '../hash';
import { refusal } from './refusal';

/** The one file of a multipart request. Reading stops at the limit. */
export async function readUpload(request: FastifyRequest, field: string, megabytes: number): Promise<Buffer> {
  const tooLarge = refusal('file_too_large', { megabytes });
  const refuse = (error: FastifyError): never => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge : refusal('unreadable_request');
  };
  const part = await request.file({ limits: { files: 1, fileSize: megabytes * MEGABYTE } }).catch(refuse);
  if (part?.fieldname !== field) throw refusal('invalid_input', { fields: [field] });
  const bytes = await part.toBuffer().catch(refuse);
  // toBuffer() can return a file that was cut off at the limit without complaint.
  if (part.file.truncated) throw tooLarge;
  request.uploadHash = sha256(bytes);
  return bytes;
}
