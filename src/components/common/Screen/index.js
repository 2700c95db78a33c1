import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MaxFontScaleContext} from '../../../context/MaxFontScaleContext';
import {gradients, maxFontScales} from '../../../theme';
import Backdrop from '../Backdrop';
import Gradient from '../Gradient';
import styles from './style';

/**
 * A screen's frame: safe areas, a fixed `header`, scrolling content, and a `footer` that stays above
 * the keyboard. A screen whose content is a list passes `isScrollable={false}`.
 */
export default function Screen({
  background = <Backdrop />,
  header,
  footer,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
  ...scrollProps
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      {background}
      <MaxFontScaleContext value={maxFontScales.bar}>
        {header}
      </MaxFontScaleContext>
      {/* The keyboard covers the bottom inset, so the offset removes that inset's padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              !footer && {paddingBottom: bottomInset},
            ]}
            {...scrollProps}>
            <View style={[styles.content, contentStyle]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, {paddingBottom: bottomInset}]}>
            <Gradient
              colors={gradients.fadeToBackground}
              direction="vertical"
              style={styles.footerFade}
            />
            <MaxFontScaleContext value={maxFontScales.bar}>
              <View style={styles.footerContent}>{footer}</View>
            </MaxFontScaleContext>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
