import {StyleSheet, View} from 'react-native';
import {usePalette, type Tone} from '../../utils/palette';
import {radius} from '../../utils/spacing';
import Text from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
}

const Tag = ({label, tone = 'muted'}: TagProps) => {
  const palette = usePalette();
  return (
    <View style={[styles.tag, {backgroundColor: palette.inset}]}>
      <Text variant="captionStrong" tone={tone} centered>
        {label}
      </Text>
    </View>
  );
};

export default Tag;

const styles = StyleSheet.create({
  tag: {paddingHorizontal: 11, paddingVertical: 6, borderRadius: radius.pill},
});
