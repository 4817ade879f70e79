import * as ImagePicker from 'expo-image-picker';
import { noteCopy } from '../../../services/photoCopies';

export type PhotoSource = 'camera' | 'gallery';

export async function askForAccess(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  return granted;
}

/** The URI of the photo, or null when the user backs out. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.front })
    : ImagePicker.launchImageLibraryAsync());
  return assets && noteCopy(assets[0]).uri;
}
