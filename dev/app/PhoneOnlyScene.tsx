import { UpdateNeeded } from '@dalmasil/app/src/components/layouts/UpdateNeeded';
import { AccessDenied } from '@dalmasil/app/src/screens/face/AccessDenied';
import { type ReactNode, useState } from 'react';
import { Modal, Platform } from 'react-native';

const ASKED = Platform.OS === 'web' ? window.location.hash : '';

/** No browser comes to these by itself. An address that ends in `#update-needed` or `#camera-denied` shows one. */
export function PhoneOnlyScene(): ReactNode {
  const [scene, setScene] = useState(ASKED);
  const close = (): void => setScene('');

  if (scene === '#camera-denied') return <AccessDenied to="camera" onClose={close} />;
  return (
    scene === '#update-needed' && (
      <Modal aria-label="Update needed" onRequestClose={close}>
        <UpdateNeeded storeUrl={window.location.origin} />
      </Modal>
    )
  );
}
