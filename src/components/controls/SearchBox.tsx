import {StyleSheet, TextInput, View} from 'react-native';
import {usePalette} from '../../utils/palette';
import Icon from '../basics/Icon';
import IconButton from '../basics/IconButton';
import {pillStyles} from '../fields/pillStyles';

interface SearchBoxProps {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

const SearchBox = ({label, value, onChange, autoFocus}: SearchBoxProps) => {
  const palette = usePalette();
  return (
    <View
      style={[
        pillStyles.pill,
        styles.box,
        {backgroundColor: palette.card, borderColor: palette.outline},
      ]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[pillStyles.input, styles.input, {color: palette.text}]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

export default SearchBox;

const styles = StyleSheet.create({
  box: {paddingLeft: 14},
  input: {paddingHorizontal: 8},
});
