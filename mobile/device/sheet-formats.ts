/** What the web and Android, and what iOS, call each kind of file. */
export const SHEET_FORMATS = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export type SheetFormat = keyof typeof SHEET_FORMATS;
