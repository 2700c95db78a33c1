import {View} from 'react-native';
import formatCredits from '../../../../utils/formatCredits';
import Text from '../../../common/Text';
import OfferBadge from '../OfferBadge';
import OfferCard from '../OfferCard';
import {formatSaving, MISSING_PRICE} from '../offers';
import styles from './style';

export default function PackCard({pack, isSelected, style, ...props}) {
  const selectedColor = isSelected ? 'textOnAccent' : undefined;
  const saving = formatSaving(pack);

  return (
    <OfferCard
      labelParts={[formatCredits(pack.credits), pack.displayPrice, saving]}
      isSelected={isSelected}
      style={[styles.card, style]}
      {...props}>
      <View style={styles.amount}>
        <Text variant="subheading" color={selectedColor}>
          {pack.credits}
        </Text>
        <Text variant="caption" color={selectedColor ?? 'textSecondary'}>
          credits
        </Text>
      </View>
      <Text
        variant="label"
        color={selectedColor}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {pack.displayPrice ?? MISSING_PRICE}
      </Text>
      {saving && <OfferBadge title={saving} style={styles.saving} />}
    </OfferCard>
  );
}
