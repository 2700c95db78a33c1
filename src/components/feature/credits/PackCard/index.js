import {View} from 'react-native';
import formatCredits from '../../../../utils/formatCredits';
import Text from '../../../common/Text';
import OfferCard from '../OfferCard';
import {formatSaving, MISSING_PRICE} from '../offers';
import styles from './style';

export default function PackCard({pack, isSelected, ...props}) {
  const selectedColor = isSelected ? 'textOnAccent' : undefined;
  const saving = formatSaving(pack);

  return (
    <OfferCard
      labelParts={[formatCredits(pack.credits), pack.displayPrice, saving]}
      isSelected={isSelected}
      style={styles.card}
      {...props}>
      <View style={styles.amount}>
        <Text variant="subheading" color={selectedColor}>
          {pack.credits}
        </Text>
        <Text variant="caption" color={selectedColor ?? 'textSecondary'}>
          songs
        </Text>
      </View>
      <Text variant="label" color={selectedColor} align="center">
        {pack.displayPrice ?? MISSING_PRICE}
      </Text>
      {saving && (
        <Text
          variant="footnote"
          color={selectedColor ?? 'accentLight'}
          align="center"
          style={styles.saving}>
          {saving}
        </Text>
      )}
    </OfferCard>
  );
}
