import { captureRef } from 'react-native-view-shot';
import { v4 as uuid } from 'uuid';
import type { Views } from '../../common/services/views';
import { files } from '../files';
import { pathOfUri } from '../fileUri';

/** The library may write to a folder that the share sheet cannot read from. */
export const capture: Views['capture'] = async view => {
  const shot = await captureRef(view, { format: 'png', result: 'tmpfile' });
  const path = `${files.cacheDir}/${uuid()}.png`;
  await files.move(pathOfUri(shot), path);
  return path;
};
