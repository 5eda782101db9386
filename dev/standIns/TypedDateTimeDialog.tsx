import {useState} from 'react';
import {Button, Dialog, Portal, TextInput} from 'react-native-paper';
import {
  fromPickerDate,
  toPickerDate,
} from '../../src/services/device/pickerValue';
import type {DateTimeDialogProps} from '../../src/services/device/types';

/** The app never sees a value that a phone's picker could not have given. */
function canBePicked(text: string, {mode, min, max}: DateTimeDialogProps) {
  const exists = fromPickerDate(mode, toPickerDate(mode, text)) === text;
  const inRange = text >= (min ?? text) && text <= (max ?? text);
  return exists && (mode === 'time' || inRange);
}

const TypedDateTimeDialog = (props: DateTimeDialogProps) => {
  const {mode, title, value, onPick, onCancel} = props;
  const [text, setText] = useState(value);

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <TextInput
            mode="outlined"
            accessibilityLabel="Picked value"
            placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
            value={text}
            onChangeText={setText}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onCancel}>Cancel</Button>
          <Button
            disabled={!canBePicked(text, props)}
            onPress={() => onPick(text)}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};

export default TypedDateTimeDialog;
