import {useState} from 'react';
import {useDevice} from '../../core/dependencies';
import {formatDate, type CalendarDate} from '../../domain/time';
import PickerButton from './PickerButton';
import {useFormField} from './useFormField';

interface DateTimeFieldProps {
  name: string;
  label: string;
  hint?: string;
  /** The value is a CalendarDate or a ClockTime, or null while there is none. */
  mode: 'date' | 'time';
  /** Where the picker starts while there is no value. */
  startAt: string;
  min?: CalendarDate;
  max?: CalendarDate;
}

const DateTimeField = ({
  name,
  label,
  hint,
  mode,
  startAt,
  min,
  max,
}: DateTimeFieldProps) => {
  const {DateTimeDialog} = useDevice();
  const {value, error, setValue, touch} = useFormField<string | null>(name);
  const [open, setOpen] = useState(false);

  const pick = (picked: string) => {
    setOpen(false);
    setValue(picked).then(touch);
  };

  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        text={
          value && mode === 'date'
            ? formatDate(value, 'D MMM YYYY')
            : (value ?? '')
        }
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateTimeDialog
          mode={mode}
          title={label}
          value={value || startAt}
          min={min}
          max={max}
          onPick={pick}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeField;
