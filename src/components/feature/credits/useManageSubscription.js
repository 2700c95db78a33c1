import {useManageSubscriptionMutation} from '../../../api/billing';
import {getErrorMessage} from '../../../api/errors';
import {showToast} from '../../common/Toaster';

/** Returns a function that opens the store's subscription settings and reports a failure. */
export default function useManageSubscription() {
  const {mutate} = useManageSubscriptionMutation();
  return () =>
    mutate(undefined, {
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
}
