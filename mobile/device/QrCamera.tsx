import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { prepareQrDecoder } from './qr-decoder';

export type CameraState = 'starting' | 'on' | 'denied' | 'failed';

const QR_ONLY = { barcodeTypes: ['qr' as const] };

async function startCamera(): Promise<CameraState> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
  await prepareQrDecoder();
  return 'on';
}

/** Asks for the camera when it mounts. `fail` is for a camera that then won't start. */
export function useCameraState(): { state: CameraState; fail: () => void } {
  const [state, setState] = useState<CameraState>('starting');
  useEffect(() => {
    startCamera().then(setState, () => setState('failed'));
  }, []);
  return { state, fail: () => setState('failed') };
}

interface QrCameraProps {
  onRead: (text: string) => void;
  onFail: () => void;
}

/** A camera sees the same code many times a second; this reports it once. */
export function QrCamera({ onRead, onFail }: QrCameraProps): ReactElement {
  const lastRead = useRef<string>(null);
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={QR_ONLY}
      onMountError={onFail}
      onBarcodeScanned={({ data }) => {
        if (data === lastRead.current) return;
        lastRead.current = data;
        onRead(data);
      }}
    />
  );
}
