import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

interface Props extends Pick<ModalProps, 'visible' | 'children'> {
  label: string;
  /** Hides it from a screen reader while another layer lies on top. */
  isCovered?: boolean;
  /** Called for Android's back gesture and the Escape key. */
  onClose: () => void;
}

/** Covers the whole window, system bars included, and keeps the focus inside. */
export function Layer({
  visible = true,
  label,
  isCovered,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Modal
      visible={visible}
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={() => onClose()}
      // Or iOS would turn a phone or tablet that lies on its side upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}
