import { countFaces } from '@dalmasil/face-check';
import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { dropCopies } from '../../services/photoCopies';
import { askForAccess, type PhotoSource, pickPhoto } from './photo/pickPhoto';
import { preparePhoto } from './photo/preparePhoto';

export type PhotoState =
  | { step: 'empty' | 'unreadable' | 'preparing' }
  | { step: 'checking' | 'ready'; uri: string }
  | { step: 'refused'; uri: string; faces: number };

interface CheckedPhoto {
  photo: PhotoState;
  /** Of the check, from 0 to 1. It redraws only the bar. */
  progress: Animated.Value;
  choose(source: PhotoSource): Promise<void>;
  discard(): void;
}

/** Takes a photo from the picker through the face check. No copy of it outlives the screen. */
export function useCheckedPhoto(onDenied: (source: PhotoSource) => void): CheckedPhoto {
  const [photo, setPhoto] = useState<PhotoState>({ step: 'empty' });
  const [progress] = useState(() => new Animated.Value(0));
  const attempt = useRef<AbortController>(null);

  useEffect(
    () => () => {
      attempt.current?.abort();
      dropCopies();
    },
    [],
  );

  async function check(picked: string, signal: AbortSignal): Promise<void> {
    progress.setValue(0);
    setPhoto({ step: 'preparing' });
    const { uri, checkCopy } = await preparePhoto(picked);
    setPhoto({ step: 'checking', uri });
    const faces = await countFaces(checkCopy, { signal, onProgress: (share) => progress.setValue(share) });
    setPhoto(faces === 1 ? { step: 'ready', uri } : { step: 'refused', uri, faces });
  }

  async function choose(source: PhotoSource): Promise<void> {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    try {
      if (!(await askForAccess(source))) return onDenied(source);
      const picked = await pickPhoto(source);
      if (picked) await check(picked, signal);
    } catch {
      if (!signal.aborted) setPhoto({ step: 'unreadable' });
      dropCopies();
    }
  }

  function discard(): void {
    attempt.current?.abort();
    setPhoto({ step: 'empty' });
    dropCopies();
  }

  return { photo, progress, choose, discard };
}
