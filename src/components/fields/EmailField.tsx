import TextField, {type TextFieldProps} from './TextField';

const EmailField = (props: Partial<TextFieldProps>) => (
  <TextField
    name="email"
    label="E-mail"
    placeholder="name@example.com"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export default EmailField;
