import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export type CsvFile = DocumentPickerAsset;

/** Any type of file is offered, since Android and Windows each label a CSV in several ways. */
export async function pickCsv(): Promise<CsvFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}

/** The bytes go as they are, since the server works out their encoding. Only a browser has `file`. */
export function csvForm({ file, uri }: CsvFile): FormData {
  const form = new FormData();
  form.append('file', file ?? ({ uri, name: 'products.csv', type: 'text/csv' } as unknown as Blob));
  return form;
}
