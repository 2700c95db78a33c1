import {View} from 'react-native';
import useHasLargeText from '../../../../hooks/useHasLargeText';
import formatCredits from '../../../../utils/formatCredits';
import Text from '../../../common/Text';
import OfferBadge from '../OfferBadge';
import OfferCard from '../OfferCard';
import {formatSaving, MISSING_PRICE} from '../offers';
import styles from './style';

function getBadge(plan, subscription) {
  if (plan.id === subscription?.plan) {
    return 'Your plan';
  }
  const isNext =
    plan.id === subscription?.nextPlan && subscription.status === 'active';
  return isNext ? 'Up next' : formatSaving(plan);
}

export default function PlanCard({plan, subscription, isSelected, ...props}) {
  const hasLargeText = useHasLargeText();
  const selectedColor = isSelected ? 'textOnAccent' : undefined;
  const badge = getBadge(plan, subscription);
  const allowance = `${formatCredits(plan.credits)} a month · keep up to ${plan.rolloverCap}`;

  return (
    <OfferCard
      labelParts={[
        plan.name,
        badge,
        allowance,
        plan.displayPrice && `${plan.displayPrice} a month`,
      ]}
      isSelected={isSelected}
      style={styles.card}
      {...props}>
      <View style={!hasLargeText && styles.topRow}>
        <View style={[styles.title, !hasLargeText && styles.titleInRow]}>
          <Text variant="cardTitle" color={selectedColor}>
            {plan.name}
          </Text>
          {badge && <OfferBadge title={badge} />}
        </View>
        <Text variant="bodyStrong" color={selectedColor}>
          {plan.displayPrice ?? MISSING_PRICE}
        </Text>
      </View>
      <Text variant="caption" color={selectedColor ?? 'textSecondary'}>
        {allowance}
      </Text>
    </OfferCard>
  );
}
