import {createContext, useContext, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg from 'react-native-svg';
import {fonts} from '../../../../theme';
import fitText from '../../../../utils/fitText';
import styles from './style';

// Templates give positions and sizes in hundredths of the sleeve's side.
const SIDE_UNITS = 100;
const LINE_HEIGHT = 1.1;
const IMPRINT_FONT_SIZE = 2.3;
const IMPRINT_LETTER_SPACING = 0.45;
// Room for accents and descenders, which a line height below the font's own would clip.
const TITLE_PADDING_EM = 0.15;

/** Points for each sleeve unit; 0 until the sleeve has been measured. */
const ScaleContext = createContext(0);

/** The square that a template draws in. It fills its parent's width unless `size` is set. */
export default function Sleeve({size, children}) {
  const [measuredSize, setMeasuredSize] = useState(0);
  return (
    <View
      aria-hidden
      style={[styles.sleeve, {width: size}]}
      onLayout={event => setMeasuredSize(event.nativeEvent.layout.width)}>
      <ScaleContext value={(size ?? measuredSize) / SIDE_UNITS}>
        {children}
      </ScaleContext>
    </View>
  );
}

/** A layer of SVG shapes over an optional `backgroundColor`. */
export function SleeveShapes({backgroundColor, children}) {
  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIDE_UNITS} ${SIDE_UNITS}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Positions its children in `box`, which is `[left, top, width, height]`. */
export function SleeveBox({box, justify = 'center', children}) {
  const [left, top, width, height] = box.map(units => `${units}%`);
  return (
    <View
      style={[styles.box, {left, top, width, height, justifyContent: justify}]}>
      {children}
    </View>
  );
}

/** The title, as large as `box` and `maxFontSize` allow. */
export function SleeveTitle({
  text,
  box,
  justify,
  maxFontSize,
  color,
  align = 'left',
  fontFamily = fonts.display,
}) {
  const scale = useContext(ScaleContext);
  if (!scale) {
    return null;
  }
  const [, , width, height] = box;
  const layout = fitText(text, {
    width,
    height,
    maxFontSize,
    lineHeight: LINE_HEIGHT,
  });
  const fontSize = layout.fontSize * scale;
  const style = {
    color,
    fontFamily,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    marginVertical: -fontSize * TITLE_PADDING_EM,
    paddingVertical: fontSize * TITLE_PADDING_EM,
    // A line that is slightly wider than its estimate overhangs the box instead of wrapping again.
    marginLeft: align === 'center' ? -fontSize : 0,
    marginRight: -fontSize,
    textAlign: align,
  };
  return (
    <SleeveBox box={box} justify={justify}>
      <Text testID="sleeve-title" allowFontScaling={false} style={style}>
        {layout.lines.join('\n')}
      </Text>
    </SleeveBox>
  );
}

/** A record label's small print, spread across the sleeve at `top`. */
export function SleeveImprint({texts, top, color}) {
  const scale = useContext(ScaleContext);
  if (!scale) {
    return null;
  }
  const style = {
    color,
    fontFamily: fonts.semibold,
    fontSize: IMPRINT_FONT_SIZE * scale,
    letterSpacing: IMPRINT_LETTER_SPACING * scale,
  };
  return (
    <SleeveBox box={[7, top, 86, 4]}>
      <View style={[styles.imprint, texts.length === 1 && styles.centered]}>
        {texts.map(text => (
          <Text key={text} allowFontScaling={false} style={style}>
            {text}
          </Text>
        ))}
      </View>
    </SleeveBox>
  );
}
