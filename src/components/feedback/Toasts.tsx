import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type {PushMessage} from '../../domain/push/notification';
import {SECOND} from '../../domain/time';
import {usePalette} from '../../utils/palette';
import {radius, space, TOUCH_TARGET} from '../../utils/spacing';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import {MOST_PINNED_TEXT_GROWTH, TextGrowthLimit} from '../basics/textGrowth';
import Touchable from '../basics/Touchable';

/** Toasts are for success. An error belongs inline, beside what failed. */
export function showSuccess(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({type: 'success', text1: message, visibilityTime: 2.5 * SECOND});
}

export function showPush(
  {title, body}: PushMessage,
  onPress: () => void,
): void {
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  Toast.show({
    type: 'push',
    text1: title,
    text2: body,
    visibilityTime: 6 * SECOND,
    onPress,
  });
}

const ToastCard = ({
  type,
  text1,
  text2,
  isVisible,
  onPress,
  hide,
}: ToastConfigParams<unknown>) => {
  const palette = usePalette();
  const tone = type === 'push' ? 'primary' : 'success';
  return (
    <Touchable
      aria-hidden={!isVisible}
      onPress={() => {
        hide();
        onPress();
      }}
      style={[
        styles.toast,
        {backgroundColor: palette.card, borderColor: palette[tone]},
      ]}>
      <Icon
        name={type === 'push' ? 'bell-ring-outline' : 'check-circle-outline'}
        tone={tone}
      />
      <View style={styles.words}>
        <Text variant="bodyStrong">{text1}</Text>
        {text2 ? (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {text2}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
};

const config: ToastConfig = {
  success: params => <ToastCard {...params} />,
  push: params => <ToastCard {...params} />,
};

const Toasts = () => (
  <TextGrowthLimit value={MOST_PINNED_TEXT_GROWTH}>
    <Toast config={config} topOffset={useSafeAreaInsets().top + space.xs} />
  </TextGrowthLimit>
);

export default Toasts;

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    // Covers the header's whole title, and leaves Back and the menu free to tap.
    alignSelf: 'stretch',
    marginLeft: TOUCH_TARGET + space.sm,
    marginRight: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  words: {flex: 1},
});
