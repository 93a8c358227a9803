import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { Views } from '../../common/services/views';
import { AndroidPicker } from './AndroidPicker';
import { capture } from './capture';
import { DirectionRoot } from './DirectionRoot';
import { FocusScope } from './FocusScope';
import { IosPicker } from './IosPicker';

const pickerIsDialog = Platform.OS === 'android';

export const views: Views = {
  DateTimePicker: pickerIsDialog ? AndroidPicker : IosPicker,
  pickerIsDialog,
  Gradient: props => <LinearGradient {...props} />,
  SheetTextInput: BottomSheetTextInput,
  DirectionRoot,
  FocusScope,
  capture,
};
