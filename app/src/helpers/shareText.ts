import { Share } from 'react-native';

/** Offers a message in the share sheet. Resolves to false where there is none, as in most desktop browsers. */
export async function shareText(message: string): Promise<boolean> {
  try {
    await Share.share({ message });
    return true;
  } catch (error) {
    // A browser also rejects when the user closes its sheet.
    return error instanceof Error && error.name === 'AbortError';
  }
}
