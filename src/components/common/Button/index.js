import {View} from 'react-native';
import {colors, gradients, sizes} from '../../../theme';
import Gradient from '../Gradient';
import Spinner from '../Spinner';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

const LABEL_STYLES = {
  primary: {variant: 'sectionTitle', color: 'textOnAccent'},
  secondary: {variant: 'bodyStrong', color: 'text'},
  destructive: {variant: 'bodyStrong', color: 'error'},
  compact: {variant: 'label', color: 'accentPale'},
  link: {variant: 'label', color: 'accentLight'},
};

/** `variant` is a key of LABEL_STYLES. `label` replaces `title` for screen readers. */
export default function Button({
  title,
  label = title,
  variant = 'primary',
  Icon,
  isBusy,
  style,
  ...props
}) {
  const labelStyle = LABEL_STYLES[variant];
  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      // Otherwise Android fades each layer of a pressed or disabled button separately.
      needsOffscreenAlphaCompositing
      style={[styles.button, styles[variant], style]}
      {...props}>
      {variant === 'primary' && (
        <>
          <Gradient
            colors={gradients.button}
            direction="vertical"
            style={styles.fill}
          />
          <View style={styles.gloss} />
        </>
      )}
      <View style={styles.content}>
        {isBusy && <Spinner color={labelStyle.color} />}
        {!isBusy && Icon && (
          <Icon color={colors[labelStyle.color]} size={sizes.iconSmall} />
        )}
        <Text {...labelStyle} align="center" style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}
