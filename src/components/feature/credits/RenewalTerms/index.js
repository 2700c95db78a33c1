import {View} from 'react-native';
import LegalLinks from '../../../common/LegalLinks';
import Text from '../../../common/Text';

/** Both stores require these terms and links beside a subscription offer. */
export default function RenewalTerms() {
  return (
    <View>
      <Text variant="footnote" color="textSecondary" align="center">
        A plan renews automatically each month and is charged to your store
        account, unless you cancel at least 24 hours before it renews. Plan
        credits are used first, roll over up to the plan's limit and expire when
        the plan ends. Savings compare the price of a credit with the smallest
        plan or pack.
      </Text>
      <LegalLinks />
    </View>
  );
}
