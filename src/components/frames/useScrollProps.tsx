import {useState} from 'react';
import {RefreshControl, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnline} from '../../hooks/data/useOnline';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';

/** The margins, keyboard manners and pull to refresh of every scrolling frame. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const online = useOnline();
  const {bottom} = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    await onRefresh?.();
    setRefreshing(false);
  };

  return {
    contentContainerStyle: {
      padding: space.md,
      // The Offline banner brings most of this gap with it.
      paddingTop: online ? space.md : space.xs,
      paddingBottom: bottom + space.md,
    },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing && online}
        onRefresh={refresh}
        tintColor={palette.onHero}
      />
    ),
  } satisfies ScrollViewProps;
}
