import {StyleSheet} from 'react-native';
import {useDevice} from '../../core/dependencies';
import {usePalette} from '../../utils/palette';
import {CONTROL_HEIGHT, radius, space} from '../../utils/spacing';
import {useHasHugeText} from '../../utils/useHasHugeText';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import {showSuccess} from '../feedback/Toasts';

interface CopyableCodeProps {
  code: string;
}

/** A referral or promo code, as a coupon that a tap copies. */
const CopyableCode = ({code}: CopyableCodeProps) => {
  const palette = usePalette();
  const {clipboard} = useDevice();
  const iconOnly = useHasHugeText();

  const copy = () => {
    clipboard.copy(code);
    showSuccess('Code copied');
  };

  return (
    <Touchable
      aria-label={`Copy code ${code}`}
      onPress={copy}
      style={[
        styles.coupon,
        {backgroundColor: palette.inset, borderColor: palette.primary},
      ]}>
      <Text variant="title" style={styles.code}>
        {code}
      </Text>
      <Icon name="content-copy" tone="primary" size={18} />
      {!iconOnly && (
        <Text variant="bodyStrong" tone="primary">
          Copy
        </Text>
      )}
    </Touchable>
  );
};

export default CopyableCode;

const styles = StyleSheet.create({
  coupon: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  code: {flex: 1, letterSpacing: 1.5},
});
