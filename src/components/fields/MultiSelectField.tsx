import {useState} from 'react';
import {toggled} from '../../utils/toggled';
import OptionSheet from '../controls/OptionSheet';
import PickerButton from './PickerButton';
import type {SelectFieldProps} from './SelectField';
import {useFormField} from './useFormField';

const MultiSelectField = ({name, options, ...labels}: SelectFieldProps) => {
  const {value: chosen, error, setValue, touch} = useFormField<string[]>(name);
  const [open, setOpen] = useState(false);
  const text = options
    .filter(option => chosen.includes(option.value))
    .map(option => option.label)
    .join(', ');

  const close = () => {
    setOpen(false);
    touch();
  };

  return (
    <>
      <PickerButton
        {...labels}
        text={text}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          multiple
          title={labels.label}
          options={options}
          chosen={chosen}
          onChoose={value => setValue(toggled(chosen, value))}
          onClose={close}
        />
      )}
    </>
  );
};

export default MultiSelectField;
