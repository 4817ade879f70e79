import { LIMITS } from '@dalmasil/contract';
import { CHECK_COPY } from '@dalmasil/face-check';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Upload } from '../../../services/api/ApiClient';
import { dropCopies, noteCopy } from '../../../services/photoCopies';

const JPEG = { format: SaveFormat.JPEG, compress: CHECK_COPY.quality };

async function render(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return noteCopy(await (size ? context.resize(size) : context).renderAsync());
  } finally {
    context.release();
  }
}

function shrink(image: ImageRef, pixels: number): Promise<ImageRef> {
  if (Math.max(image.width, image.height) <= pixels) return render(image);
  return render(image, image.width > image.height ? { width: pixels } : { height: pixels });
}

/**
 * Makes the JPEG to send and the small one to check, and drops all other copies. The manipulator
 * turns a photo upright as it loads it and saves only pixels, so the metadata stays behind.
 */
export async function preparePhoto(picked: string): Promise<{ uri: string; checkCopy: string }> {
  const whole = await render(picked);
  const large = await shrink(whole, LIMITS.photoPixels);
  const small = await shrink(large, CHECK_COPY.pixels);
  const { uri } = noteCopy(await large.saveAsync(JPEG));
  const { base64 = '' } = noteCopy(await small.saveAsync({ ...JPEG, base64: true }));
  for (const image of [whole, large, small]) image.release();
  dropCopies(uri);
  return { uri, checkCopy: base64 };
}

export async function asUpload(uri: string): Promise<Upload> {
  return Platform.OS === 'web' ? (await fetch(uri)).blob() : { uri, name: 'face.jpg', type: 'image/jpeg' };
}
