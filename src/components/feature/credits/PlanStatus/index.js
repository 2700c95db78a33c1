import {View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import formatDay from '../../../../utils/formatDay';
import Button from '../../../common/Button';
import Text from '../../../common/Text';
import {findOffer} from '../offers';
import useManageSubscription from '../useManageSubscription';
import styles from './style';

function describeSubscription({plan, nextPlan, status, periodEnd}, offers) {
  const {name, rolloverCap} = findOffer(offers, plan);
  const endDay = formatDay(periodEnd);
  const summarize = state =>
    `${name} · ${state} · rolls over up to ${rolloverCap}`;
  const endDetail = `Use your plan credits by ${endDay}. Pack credits never expire.`;
  switch (status) {
    case 'grace':
      return {
        summary: summarize('renewal on hold'),
        detail:
          "The store hasn't been able to renew your plan. Your credits are safe for now.",
        actionTitle: 'Check payment',
      };
    case 'canceled':
      return {
        summary: `${name} · ends ${endDay}`,
        detail: endDetail,
        actionTitle: 'Keep my plan',
      };
    case 'expired':
      return {summary: `${name} · ends ${endDay}`, detail: endDetail};
    default:
      return {
        summary: summarize(`renews ${endDay}`),
        detail:
          nextPlan &&
          `Changes to ${findOffer(offers, nextPlan).name} when it renews.`,
      };
  }
}

export default function PlanStatus({subscription, offers}) {
  const {billing} = useServices();
  const manageSubscription = useManageSubscription();
  const {summary, detail, actionTitle} = subscription
    ? describeSubscription(subscription, offers)
    : {summary: 'No plan · 1 credit makes 1 song'};

  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary" align="center">
        {summary}
      </Text>
      {detail ? (
        <Text variant="bodySmall" color="accentPale" align="center">
          {detail}
        </Text>
      ) : null}
      {actionTitle && subscription.store === billing.store ? (
        <Button
          variant="compact"
          title={actionTitle}
          onPress={manageSubscription}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}
