import {useContext} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {usePalette, type Tone} from '../../utils/palette';
import {typeScale, type TextVariant} from '../../utils/typeScale';
import {TextGrowthLimit} from './textGrowth';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

const Text = ({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...props
}: TextProps) => {
  const palette = usePalette();
  const growthLimit = useContext(TextGrowthLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimit}
      {...props}
      style={[
        typeScale[variant],
        {color: palette[tone]},
        centered && styles.centered,
        style,
      ]}
    />
  );
};

export default Text;

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
