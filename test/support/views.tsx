import { TextInput, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { FileStore } from '../../libs/common/services/files';
import type { Views } from '../../libs/common/services/views';

/** A date or a time is picked by typing it into the field with its label. */
export const createTestViews = (files: FileStore): Views => ({
  DateTimePicker: ({ label, value, onChange }) => (
    <TextInput aria-label={label} value={value} onChangeText={onChange} />
  ),
  pickerIsDialog: false,
  Gradient: ({ style }) => <View style={style} />,
  SheetTextInput: props => <TextInput {...props} />,
  DirectionRoot: ({ children }) => <View>{children}</View>,
  FocusScope: ({ inert, children }) => (
    <View aria-hidden={inert}>{children}</View>
  ),
  async capture() {
    const path = `${files.cacheDir}/${uuid()}.png`;
    await files.write(path, 'A captured view', 'utf8');
    return path;
  },
});
