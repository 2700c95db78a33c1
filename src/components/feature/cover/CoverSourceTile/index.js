import {colors, maxFontScales, sizes} from '../../../../theme';
import cardStyles from '../../../common/Card/style';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';

export default function CoverSourceTile({Icon, title, isSelected, onPress}) {
  const color = isSelected ? 'accentPale' : 'text';
  return (
    <Touchable
      role="radio"
      label={title}
      aria-checked={isSelected}
      style={[cardStyles.card, styles.tile, isSelected && styles.selected]}
      onPress={onPress}>
      <Icon color={colors[color]} size={sizes.icon} />
      <Text
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScales.bar}>
        {title}
      </Text>
    </Touchable>
  );
}
