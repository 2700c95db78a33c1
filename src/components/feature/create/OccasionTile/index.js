import {View} from 'react-native';
import Svg from 'react-native-svg';
import {artworkColors} from '../../../../theme/covers';
import {occasionThemes} from '../../../../theme/occasions';
import Gradient from '../../../common/Gradient';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import Rings from '../../cover/templates/Rings';
import styles, {ICON_SIZE, RINGS_SIZE} from './style';

export default function OccasionTile({occasion, onPress}) {
  const {Icon, gradient} = occasionThemes[occasion.id];
  return (
    <Touchable
      label={occasion.label}
      accessibilityHint={occasion.tagline}
      style={styles.tile}
      onPress={onPress}>
      <Gradient colors={gradient} />
      <Gradient colors={artworkColors.tileShade} direction="vertical" />
      <View style={styles.rings}>
        <Svg width={RINGS_SIZE} height={RINGS_SIZE}>
          <Rings
            cx={RINGS_SIZE / 2}
            cy={RINGS_SIZE / 2}
            innerRadius={ICON_SIZE}
            gap={18}
            count={9}
            stroke={artworkColors.ink}
            strokeOpacity={0.14}
          />
        </Svg>
      </View>
      <View style={styles.icon}>
        <Icon color={artworkColors.ink} size={ICON_SIZE} strokeWidth={1.5} />
      </View>
      <View>
        <Text variant="cardTitle">{occasion.label}</Text>
        <Text variant="caption">{occasion.tagline}</Text>
      </View>
    </Touchable>
  );
}
