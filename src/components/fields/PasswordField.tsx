import {useState} from 'react';
import IconButton from '../basics/IconButton';
import TextField, {type TextFieldProps} from './TextField';

const PasswordField = (props: Partial<TextFieldProps>) => {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
