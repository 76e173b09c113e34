import { Asset } from 'expo-asset';
// barcode-detector pins and installs this package, so the file always matches its code.
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };
const hasOwnDecoder = 'BarcodeDetector' in globalThis;

/** Loads expo-camera's decoder from our own server; left alone, it would come from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  if (hasOwnDecoder) return;
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // The package would otherwise remember the failure.
    purgeZXingModule();
    throw error;
  });
}
