import type { QueueEntry } from '@dental/core/api/counter';
import { parseScannedCode } from '@dental/core/counter/scanned-code';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Loading } from '@/components/ui/states';
import { useLookupNow } from '@/data/counter';
import { feelTap } from '@/device/haptics';
import { QrCamera, useCameraState } from '@/device/QrCamera';
import { useLocale } from '@/i18n/use-locale';

interface ScanSheetProps {
  onFound: (order: QueueEntry) => void;
  onClose: () => void;
}

export function ScanSheet({ onFound, onClose }: ScanSheetProps): ReactElement {
  const { t } = useLocale();
  const camera = useCameraState();
  const lookup = useLookupNow();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function find(text: string): void {
    const code = parseScannedCode(text);
    setProblem(code ? undefined : t('counter.notACode'));
    if (!code) return;
    // Shown in the field, so that the button can try again if the call fails.
    setTyped(code);
    feelTap();
    lookup.mutate(code, {
      onSuccess: ({ isCode, isFromCopies, orders: [order] }) =>
        isCode && order
          ? onFound(order)
          : setProblem(t(isFromCopies ? 'counter.notOnDevice' : 'counter.unknownCode')),
      onError: (error) => setProblem(error.message),
    });
  }

  return (
    <Sheet title={t('counter.scan')} onClose={onClose}>
      {camera.state === 'denied' || camera.state === 'failed' ? (
        <Notice kind="warning" message={t(`counter.camera_${camera.state}`)} />
      ) : (
        <View
          role="img"
          aria-label={t('counter.viewfinder')}
          className="h-72 overflow-hidden rounded-card bg-band"
        >
          {camera.state === 'on' ? <QrCamera onRead={find} onFail={camera.fail} /> : <Loading />}
        </View>
      )}
      <Field
        leftToRight
        label={t('counter.code')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={({ nativeEvent }) => find(nativeEvent.text)}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
        error={problem}
      />
      <Button label={t('counter.openOrder')} busy={lookup.isPending} onPress={() => find(typed)} />
    </Sheet>
  );
}
