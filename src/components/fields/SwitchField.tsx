import SwitchRow, {type SwitchRowProps} from '../controls/SwitchRow';
import {useFormField} from './useFormField';

interface SwitchFieldProps extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  name: string;
}

const SwitchField = ({name, ...props}: SwitchFieldProps) => {
  const {value, setValue} = useFormField<boolean>(name);
  return <SwitchRow {...props} value={value} onChange={setValue} />;
};

export default SwitchField;
