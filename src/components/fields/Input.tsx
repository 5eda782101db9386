import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';
import Labelled, {type Labels} from './Labelled';
import {pillStyles} from './pillStyles';

export interface InputProps
  extends Labels, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  trailing?: ReactNode;
  onBlur?(): void;
}

/** A text input that knows no form. In a form, use TextField. */
const Input = ({
  label,
  hint,
  error,
  trailing,
  onBlur,
  ...props
}: InputProps) => {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? palette.primary : palette.outline;

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View
        style={[
          pillStyles.pill,
          {borderColor: error ? palette.error : calmBorder},
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            pillStyles.input,
            props.multiline && styles.multiline,
            {color: palette.text},
          ]}
        />
        {trailing}
      </View>
    </Labelled>
  );
};

export default Input;

const styles = StyleSheet.create({
  multiline: {
    minHeight: 120,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
