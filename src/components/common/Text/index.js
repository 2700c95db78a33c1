import {Text as NativeText} from 'react-native';
import {colors, fonts, maxFontScales, typography} from '../../../theme';

/** `variant` is a key of `typography`, and `color` is a key of `colors`. */
export default function Text({
  variant = 'body',
  color,
  align,
  style,
  ...props
}) {
  const isDisplay = typography[variant].fontFamily === fonts.display;
  const defaultColor = isDisplay ? 'heading' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={
        isDisplay ? maxFontScales.display : maxFontScales.body
      }
      style={[
        typography[variant],
        {color: colors[color ?? defaultColor], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
