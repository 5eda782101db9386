import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import {useAnnouncement} from './useAnnouncement';

interface OfflineBannerProps {
  note: string;
}

const OfflineBanner = ({note}: OfflineBannerProps) => {
  const palette = usePalette();
  useAnnouncement(`Offline. ${note}`);
  return (
    <View accessible style={[styles.banner, {backgroundColor: palette.card}]}>
      <Icon name="cloud-off-outline" tone="warning" size={20} />
      <Text variant="bodyStrong" tone="warning">
        Offline
      </Text>
      <Text variant="caption" tone="warning" style={styles.note}>
        {note}
      </Text>
    </View>
  );
};

export default OfflineBanner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginTop: space.md,
    // Keeps cards that scroll up from touching it.
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.pill,
  },
  note: {flex: 1},
});
