import {StyleSheet, View} from 'react-native';
import {Labelled, Touchable, useFormField} from '../../components';
import {CLASS_COLORS} from '../../domain/schedule/classType';
import {usePalette} from '../../utils/palette';
import {radius} from '../../utils/spacing';

const ColorField = () => {
  const palette = usePalette();
  const {value, error, setValue} = useFormField<string>('color');

  return (
    <Labelled label="Colour" error={error}>
      <View role="radiogroup" style={styles.choices}>
        {Object.entries(CLASS_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => setValue(color)}
            style={styles.choice}>
            <View
              style={[
                styles.ring,
                {borderColor: color === value ? palette.text : palette.card},
              ]}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
            </View>
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
};

export default ColorField;

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap'},
  choice: {width: '20%', alignItems: 'center', borderRadius: radius.pill},
  ring: {padding: 3, borderWidth: 2, borderRadius: radius.pill},
  swatch: {width: 32, height: 32, borderRadius: 16},
});
