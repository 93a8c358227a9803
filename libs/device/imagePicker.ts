import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePick, ImageSource } from '../common/services/images';

/**
 * After a refusal the picker would show a black viewfinder on iOS. Android's
 * camera app, and both galleries, need no permission.
 */
const cameraIsRefused = async () =>
  Platform.OS === 'ios' &&
  (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;

export async function pickImage(source: ImageSource): Promise<ImagePick> {
  if (source === 'camera' && (await cameraIsRefused())) {
    return { status: 'denied' };
  }
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launch({ mediaType: 'photo' });
  const uri = assets?.[0]?.uri;
  if (uri) {
    return { status: 'picked', uri };
  }
  if (didCancel) {
    return { status: 'cancelled' };
  }
  return { status: errorCode === 'permission' ? 'denied' : 'failed' };
}
