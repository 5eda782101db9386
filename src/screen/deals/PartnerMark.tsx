import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {usePalette} from '../../utils/palette';
import {radius} from '../../utils/spacing';

interface PartnerMarkProps {
  name: string;
}

/** The partner's initial on a tile. */
const PartnerMark = ({name}: PartnerMarkProps) => {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.mark, {backgroundColor: palette.tint2}]}>
      <Text variant="header" tone="primary" allowFontScaling={false}>
        {[...name.toUpperCase()][0]}
      </Text>
    </View>
  );
};

export default PartnerMark;

const styles = StyleSheet.create({
  mark: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
