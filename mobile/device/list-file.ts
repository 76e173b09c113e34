import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export type ListFile = DocumentPickerAsset;

/** Any type of file is offered, since Android and Windows each label a CSV in several ways. */
export async function pickListFile(): Promise<ListFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}

/** The bytes go as they are, and the server tells a workbook from CSV. Only a browser has `file`. */
export function listForm({ file, uri }: ListFile): FormData {
  const form = new FormData();
  form.append('file', file ?? ({ uri, name: 'list', type: 'application/octet-stream' } as unknown as Blob));
  return form;
}
