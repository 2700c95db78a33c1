import {View} from 'react-native';
import {getBalance} from '../../../../api/credits';
import formatCredits from '../../../../utils/formatCredits';
import Card from '../../../common/Card';
import Text from '../../../common/Text';
import PlanStatus from '../PlanStatus';
import Grooves from './Grooves';
import styles from './style';

function BucketCount({label, creditCount}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${creditCount}`}
      style={styles.bucket}>
      <Text variant="cardTitle">{creditCount}</Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

export default function BalanceSummary({wallet, offers}) {
  const balance = getBalance(wallet);
  return (
    <View>
      <View
        accessible
        role="heading"
        aria-label={`You have ${formatCredits(balance)}`}
        style={styles.total}>
        <Grooves />
        <Text variant="numeral">{balance}</Text>
        <Text variant="bodySmall" color="accentPale" style={styles.unit}>
          {balance === 1 ? 'song credit' : 'song credits'}
        </Text>
      </View>
      <Card style={styles.card}>
        <View style={styles.buckets}>
          <BucketCount label="Plan credits" creditCount={wallet.planCredits} />
          <View style={styles.separator} />
          <BucketCount label="Pack credits" creditCount={wallet.packCredits} />
        </View>
        <PlanStatus subscription={wallet.subscription} offers={offers} />
      </Card>
    </View>
  );
}
