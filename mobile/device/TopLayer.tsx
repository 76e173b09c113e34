import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface TopLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** iOS presents no modal beside one that is showing, so there this is a view of the window itself. */
function WindowLayer({ onClose, children }: TopLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View style={{ flex: 1 }} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalLayer({ label, onClose, children }: TopLayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** Lies over everything, an open sheet included. */
export const TopLayer = Platform.OS === 'ios' ? WindowLayer : ModalLayer;
