import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Dialog, Portal, useTheme} from 'react-native-paper';
import {fromPickerDate, toPickerDate, toPickerLimit} from './pickerValue';
import type {DateTimeDialogProps} from './types';

const DateTimeDialog = ({
  mode,
  title,
  value,
  min,
  max,
  onPick,
  onCancel,
}: DateTimeDialogProps) => {
  const {dark} = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={date}
          minimumDate={toPickerLimit(mode, min)}
          maximumDate={toPickerLimit(mode, max)}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_event, picked) => setDate(picked)}
          style={styles.wheels}
        />
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={onCancel}>
            Cancel
          </Button>
          <Button
            contentStyle={styles.button}
            onPress={() => onPick(fromPickerDate(mode, date))}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};

export default DateTimeDialog;

const styles = StyleSheet.create({
  // The wheels have a fixed width, which Paper's own margins would crop.
  dialog: {marginHorizontal: 12},
  wheels: {alignSelf: 'center'},
  button: {minHeight: 48},
});
