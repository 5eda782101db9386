import {Fragment} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {View} from 'react-native';
import {usePalette} from '../../utils/palette';

const ROW_TOPS = [10, 70, 130];

const Skeleton = () => {
  const palette = usePalette();
  return (
    <View accessible aria-label="Loading" aria-busy>
      <ContentLoader
        width="100%"
        height={180}
        backgroundColor={palette.inset}
        foregroundColor={palette.divider}>
        {ROW_TOPS.map(top => (
          <Fragment key={top}>
            <Rect x={0} y={top} rx={10} width={48} height={40} />
            <Rect x={62} y={top + 2} rx={7} width="55%" height={14} />
            <Rect x={62} y={top + 25} rx={6} width="35%" height={12} />
          </Fragment>
        ))}
      </ContentLoader>
    </View>
  );
};

export default Skeleton;
