import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface TopmostLayerProps {
  label: string;
  /** Called by Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers every screen and sheet, closes the keyboard, and confines the screen reader. */
export function TopmostLayer({ label, onRequestClose, children }: TopmostLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses to present a modal while a sheet or a picker is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
