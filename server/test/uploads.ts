/** The input of a route that takes one file. */
export function uploadOf(field: string, content: string | Buffer): { form: FormData } {
  const form = new FormData();
  form.append(field, new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), 'upload');
  return { form };
}
