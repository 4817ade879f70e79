import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where expo-image-picker and expo-image-manipulator write on a phone. Only the face reading uses them. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

const blobUrls = new Set<string>();

/** A browser's copies are blob URLs, which can't be listed, so each is noted as it is made. */
export function noteCopy<Copy extends object>(copy: Copy): Copy {
  if (Platform.OS === 'web' && 'uri' in copy) blobUrls.add(String(copy.uri));
  return copy;
}

/** Drops every copy of a photo that the app has made, also those that a crash left, but for one URI. */
export function dropCopies(except?: string): void {
  if (Platform.OS === 'web') {
    for (const url of blobUrls) if (url !== except && blobUrls.delete(url)) URL.revokeObjectURL(url);
    return;
  }
  const folders = CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name));
  for (const file of folders.flatMap((folder) => (folder.exists ? folder.list() : []))) {
    if (!except?.endsWith(`/${file.name}`)) file.delete();
  }
}
