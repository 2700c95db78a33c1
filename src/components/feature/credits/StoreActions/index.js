import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings-2';
import {useRestorePurchasesMutation} from '../../../../api/billing';
import {getErrorMessage} from '../../../../api/errors';
import ListRow from '../../../common/ListRow';
import RowGroup from '../../../common/RowGroup';
import {showToast} from '../../../common/Toaster';
import useManageSubscription from '../useManageSubscription';

const RESTORE_CALLBACKS = {
  onSuccess: ({restoredCount}) =>
    restoredCount > 0
      ? showToast('Your purchases are restored.')
      : showToast('There was nothing to restore.', 'info'),
  onError: error => showToast(getErrorMessage(error), 'error'),
};

export default function StoreActions() {
  const manageSubscription = useManageSubscription();
  const restoreMutation = useRestorePurchasesMutation();

  return (
    <RowGroup>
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
      />
    </RowGroup>
  );
}
