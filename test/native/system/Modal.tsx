import { createElement, useLayoutEffect } from 'react';
import { type ModalProps, Platform } from 'react-native';

const FADE_MS = 300;

let freeAt = 0;

export const forgetModals = () => (freeAt = 0);

/** UIKit ignores a view controller that is presented while another is up or fading out. */
function Presented(props: ModalProps) {
  const label = props['aria-label'];
  useLayoutEffect(() => {
    if (Platform.OS === 'ios' && Date.now() < freeAt)
      console.error(`iOS would never show "${label}": another modal is still on screen`);
    freeAt = Infinity;
    return () => void (freeAt = Date.now() + FADE_MS);
  }, []);
  return createElement('Modal', props);
}

export default function Modal(props: ModalProps) {
  return props.visible === false ? null : <Presented {...props} />;
}
