import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/use-locale';
import type { OpenOrder } from '../arrival';
import { ScanSheet } from './ScanSheet';

export function ScanBar({ onOpen, isSecondary }: { onOpen: OpenOrder; isSecondary: boolean }): ReactElement {
  const { t } = useLocale();
  const [isScanning, setScanning] = useState(false);
  return (
    <>
      <BottomBar>
        <Button
          icon="qr-code"
          look={isSecondary ? 'outline' : 'primary'}
          label={t('counter.scan')}
          onPress={() => setScanning(true)}
        />
      </BottomBar>
      {isScanning && (
        <ScanSheet
          onClose={() => setScanning(false)}
          onFound={(order) => {
            setScanning(false);
            onOpen(order, 'pass');
          }}
        />
      )}
    </>
  );
}
