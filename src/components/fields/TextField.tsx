import {KeyboardController} from 'react-native-keyboard-controller';
import Input, {type InputProps} from './Input';
import {useFormField} from './useFormField';

const GO_TO_NEXT_FIELD: Partial<InputProps> = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface TextFieldProps extends Omit<InputProps, 'value' | 'error'> {
  name: string;
}

const TextField = ({name, ...props}: TextFieldProps) => {
  const {value, error, setValue, touch} = useFormField<string>(name);
  return (
    <Input
      {...(props.multiline ? {} : GO_TO_NEXT_FIELD)}
      {...props}
      value={value}
      error={error}
      onChangeText={text => setValue(text)}
      onBlur={touch}
    />
  );
};

export default TextField;
