import Disc from './Disc';
import Icon from './Icon';
import Text from './Text';

interface OrdinalProps {
  index: number;
  done?: boolean;
}

/** A step's place in its list, or a tick once it is done. */
const Ordinal = ({index, done}: OrdinalProps) =>
  done ? (
    <Disc fill="success">
      <Icon name="check" tone="onPrimary" size={20} />
    </Disc>
  ) : (
    <Disc>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
        {index + 1}
      </Text>
    </Disc>
  );

export default Ordinal;
