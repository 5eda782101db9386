import {ScrollView, StyleSheet} from 'react-native';
import {Card, Chip} from '../../components';
import {space} from '../../utils/spacing';

interface CategoryFilterProps {
  categories: string[];
  /** Undefined stands for all of them. */
  chosen: string | undefined;
  onChoose(category: string | undefined): void;
}

const CategoryFilter = ({
  categories,
  chosen,
  onChoose,
}: CategoryFilterProps) => (
  <Card style={styles.card}>
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      <Chip
        role="radio"
        label="All"
        checked={!chosen}
        onPress={() => onChoose(undefined)}
      />
      {categories.map(category => (
        <Chip
          key={category}
          role="radio"
          label={category}
          checked={category === chosen}
          onPress={() => onChoose(category)}
        />
      ))}
    </ScrollView>
  </Card>
);

export default CategoryFilter;

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  chips: {gap: space.sm, padding: space.sm},
});
