import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {colors} from '../../../../theme';
import {selectedOfferGradient} from '../../../../theme/credits';
import cardStyles from '../../../common/Card/style';
import Gradient from '../../../common/Gradient';
import Touchable from '../../../common/Touchable';
import styles from './style';

const CHECK_SIZE = 12;

/** A radio button's surface. The defined `labelParts` make up its label. */
export default function OfferCard({
  labelParts,
  isSelected,
  style,
  children,
  ...props
}) {
  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      style={[cardStyles.card, isSelected && styles.selected, style]}
      {...props}>
      {isSelected && (
        <>
          <Gradient
            colors={selectedOfferGradient}
            direction="horizontal"
            style={styles.fill}
          />
          <View style={styles.check}>
            <Check
              color={colors.textOnAccent}
              size={CHECK_SIZE}
              strokeWidth={3.5}
            />
          </View>
        </>
      )}
      {children}
    </Touchable>
  );
}
