import html2canvas from 'html2canvas-pro';
import { TextInput } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Views } from '../../libs/common/services/views';
import { encodeImage } from '../standIns/browserImages';
import type { FilesStandIn } from '../standIns/files';
import { DateTimePicker } from './DateTimePicker';
import { DirectionRoot } from './DirectionRoot';
import { FocusScope } from './FocusScope';
import { Gradient } from './Gradient';

const PHONE_PIXEL_RATIO = 3;

export const createBrowserViews = (files: FilesStandIn): Views => ({
  DateTimePicker,
  pickerIsDialog: false,
  Gradient,
  SheetTextInput: TextInput,
  DirectionRoot,
  FocusScope,
  async capture({ current: element }) {
    if (!(element instanceof HTMLElement)) {
      throw new Error('The view to capture is not on the screen.');
    }
    const canvas = await html2canvas(element, {
      scale: PHONE_PIXEL_RATIO,
      backgroundColor: null,
      logging: false,
    });
    const path = `${files.cacheDir}/${uuid()}.png`;
    await files.putBytes(path, await encodeImage(canvas, canvas, 'image/png'));
    return path;
  },
});
