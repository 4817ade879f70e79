import { shareAsync } from 'expo-sharing';
import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { CARD_PIXELS } from './cards/units';

const TYPE = 'image/png';

export interface CardImage {
  uri: string;
  /** `save` where there is no share sheet for files, as in most desktop browsers. */
  action: 'send' | 'save';
  deliver(): Promise<void>;
  /** Drops the file. Not right after `deliver`: on Android the receiving app may still be reading it. */
  release(): void;
}

async function captureOnPhone(card: View): Promise<CardImage> {
  // Android takes a size in pixels. iOS takes points, and the card's own size already comes to these pixels.
  const uri = await captureRef(card, Platform.OS === 'android' ? CARD_PIXELS : {});
  return {
    uri,
    action: 'send',
    deliver: () => shareAsync(uri, { mimeType: TYPE, UTI: 'public.png' }),
    release: () => releaseCapture(uri),
  };
}

async function sendFromBrowser(files: File[]): Promise<void> {
  await navigator.share({ files }).catch((error: unknown) => {
    const closedByUser = error instanceof Error && error.name === 'AbortError';
    if (!closedByUser) throw error;
  });
}

async function captureInBrowser(card: View, name: string): Promise<CardImage> {
  const png = await fetch(await captureRef(card, { ...CARD_PIXELS, result: 'data-uri' }));
  const file = new File([await png.blob()], `${name}.png`, { type: TYPE });
  const uri = URL.createObjectURL(file);
  const release = (): void => URL.revokeObjectURL(uri);

  if (navigator.canShare?.({ files: [file] })) {
    return { uri, action: 'send', deliver: () => sendFromBrowser([file]), release };
  }
  const link = Object.assign(document.createElement('a'), { href: uri, download: file.name });
  return { uri, action: 'save', deliver: async () => link.click(), release };
}

export const captureCard = Platform.OS === 'web' ? captureInBrowser : captureOnPhone;
