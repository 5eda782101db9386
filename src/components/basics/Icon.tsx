import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette, type Tone} from '../../utils/palette';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration: the control or text beside it carries the meaning. */
const Icon = ({name, tone = 'text', size = 24}: IconProps) => {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={palette[tone]}
      aria-hidden
    />
  );
};

export default Icon;
