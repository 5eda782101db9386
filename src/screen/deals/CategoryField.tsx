import {StyleSheet, View} from 'react-native';
import {Chip, TextField, useFormField} from '../../components';
import {categoriesOf, isSameCategory} from '../../domain/deals/categories';
import {useAllPartners} from '../../hooks/deals/usePartners';
import {space} from '../../utils/spacing';

/** Takes a new category, and offers those in use so that they are shared. */
const CategoryField = () => {
  const {value, setValue} = useFormField<string>('category');
  const inUse = categoriesOf(useAllPartners().data ?? []);

  return (
    <>
      <TextField
        name="category"
        label="Category"
        hint="Members filter deals by it."
      />
      {inUse.length > 0 && (
        <View
          role="radiogroup"
          aria-label="Categories in use"
          style={styles.chips}>
          {inUse.map(category => (
            <Chip
              key={category}
              role="radio"
              label={category}
              checked={isSameCategory(category, value)}
              onPress={() => setValue(category)}
            />
          ))}
        </View>
      )}
    </>
  );
};

export default CategoryField;

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
