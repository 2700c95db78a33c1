import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings-2';
import {View} from 'react-native';
import {useRestorePurchasesMutation} from '../../../../api/billing';
import {getErrorMessage} from '../../../../api/errors';
import Card from '../../../common/Card';
import LegalLinks from '../../../common/LegalLinks';
import ListRow from '../../../common/ListRow';
import Text from '../../../common/Text';
import {showToast} from '../../../common/Toaster';
import useManageSubscription from '../useManageSubscription';
import styles from './style';

const RESTORE_CALLBACKS = {
  onSuccess: ({restoredCount}) =>
    restoredCount > 0
      ? showToast('Your purchases are restored.')
      : showToast('There was nothing to restore.', 'info'),
  onError: error => showToast(getErrorMessage(error), 'error'),
};

/** The actions and terms that both stores require beside a subscription offer. */
export default function StoreLinks() {
  const manageSubscription = useManageSubscription();
  const restoreMutation = useRestorePurchasesMutation();

  return (
    <View>
      <Card style={styles.card}>
        <ListRow
          Icon={Settings}
          title="Manage subscription"
          onPress={manageSubscription}
        />
        <ListRow
          Icon={RotateCcw}
          title="Restore purchases"
          isBusy={restoreMutation.isPending}
          onPress={() => restoreMutation.mutate(undefined, RESTORE_CALLBACKS)}
          style={styles.lastRow}
        />
      </Card>
      <Text variant="footnote" color="textSecondary" align="center">
        A plan renews automatically each month and is charged to your store
        account, unless you cancel at least 24 hours before it renews. Unused
        plan credits roll over up to the plan's limit and expire when the plan
        ends. They are used before pack credits. Savings compare the price of a
        song with the smallest plan or pack.
      </Text>
      <LegalLinks />
    </View>
  );
}
