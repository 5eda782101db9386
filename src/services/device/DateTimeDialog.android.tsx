import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {fromPickerDate, toPickerDate, toPickerLimit} from './pickerValue';
import type {DateTimeDialogProps} from './types';

/** The system's own dialog, which has no place for a title. */
const DateTimeDialog = ({
  mode,
  value,
  min,
  max,
  onPick,
  onCancel,
}: DateTimeDialogProps) => {
  // Opening again resets the selection, so a new callback must not reopen it.
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      minimumDate: toPickerLimit(mode, min),
      maximumDate: toPickerLimit(mode, max),
      is24Hour: true,
      onValueChange: (_event, date) => pick(fromPickerDate(mode, date)),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, min, max]);

  return null;
};

export default DateTimeDialog;
