import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import useHasLargeText from '../../../hooks/useHasLargeText';
import {colors, sizes} from '../../../theme';
import cardStyles from '../Card/style';
import Spinner from '../Spinner';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/** A pressable row. It has a surface of its own if `isCard` is true. */
export default function ListRow({
  Icon,
  title,
  subtitle,
  isCard,
  isDestructive,
  isBusy,
  style,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      isBusy={isBusy}
      style={[isCard && cardStyles.card, styles.row, style]}
      {...props}>
      <Icon
        color={isDestructive ? colors.error : colors.accentLight}
        size={sizes.icon}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isBusy && <Spinner />}
      {!isBusy && !hasLargeText && (
        <ChevronRight color={colors.textSecondary} size={sizes.icon} />
      )}
    </Touchable>
  );
}
