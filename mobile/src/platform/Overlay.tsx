import { Modal, Platform } from 'react-native';
import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Android's back button, or Escape in a browser. */
  onDismiss(): void;
  children: ReactNode;
}

/** A layer over the whole app that holds the focus while it is mounted. */
export function Overlay({ label, onDismiss, children }: Props) {
  // iOS presents one Modal at a time, and a question may open over a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
