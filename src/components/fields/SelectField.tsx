import {useState} from 'react';
import OptionSheet, {type Option} from '../controls/OptionSheet';
import PickerButton from './PickerButton';
import {useFormField} from './useFormField';

export interface SelectFieldProps {
  name: string;
  label: string;
  hint?: string;
  placeholder?: string;
  options: Option[];
}

const SelectField = ({name, options, ...labels}: SelectFieldProps) => {
  const {value, error, setValue} = useFormField<string>(name);
  const [open, setOpen] = useState(false);
  const text = options.find(option => option.value === value)?.label;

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
          title={labels.label}
          options={options}
          chosen={[value]}
          onChoose={setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default SelectField;
