import Svg, {Path, Rect} from 'react-native-svg';
import {qrPath} from '../../utils/qrPath';

interface QrCodeProps {
  text: string;
  /** What a screen reader says. */
  label: string;
  width: number;
}

/** Black on white in both schemes, which is what scanners expect. */
const QrCode = ({text, label, width}: QrCodeProps) => {
  const {path, size} = qrPath(text);
  return (
    <Svg
      role="img"
      aria-label={label}
      width={width}
      height={width}
      viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={2} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
};

export default QrCode;
