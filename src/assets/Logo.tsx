import Svg, {Circle, Path} from 'react-native-svg';
import {palettes} from '../utils/palette';

interface LogoProps {
  size: number;
}

const {onHero, tint1} = palettes.light;

/** Drawn for a dark ground. */
const Logo = ({size}: LogoProps) => (
  <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
    <Circle
      cx={50}
      cy={50}
      r={42}
      stroke={onHero}
      strokeOpacity={0.25}
      strokeWidth={14}
    />
    <Path
      d="M50 8a42 42 0 1 1-42 42"
      stroke={tint1}
      strokeWidth={14}
      strokeLinecap="round"
    />
    <Circle cx={50} cy={50} r={16} fill={onHero} />
  </Svg>
);

export default Logo;
