import {useIsMutating, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {billingKeys} from '../api/billing';
import {deliverPurchases, isRefusal} from '../api/billing/delivery';
import {showToast} from '../components/common/Toaster';
import {useServices} from '../context/ServicesContext';
import formatCredits from '../utils/formatCredits';

const RETRY_INTERVAL_MS = 15000;

async function recoverPurchases(billing, queryClient) {
  const purchases = await billing.getUnfinishedPurchases();
  const {grantedCredits, errors} = await deliverPurchases(
    billing,
    queryClient,
    purchases,
  );
  if (grantedCredits > 0) {
    showToast(`${formatCredits(grantedCredits)} added.`);
  }
  return {shouldRetry: !errors.every(isRefusal)};
}

/**
 * Delivers purchases that are paid but unfinished: at launch, on return to the foreground, on
 * reconnection, after each purchase attempt, and when the store reports one.
 */
export default function usePurchaseRecovery() {
  const {billing} = useServices();
  const queryClient = useQueryClient();
  const isPurchasing = useIsMutating({mutationKey: billingKeys.purchase}) > 0;

  useQuery({
    queryKey: billingKeys.recovery,
    queryFn: () => recoverPurchases(billing, queryClient),
    enabled: !isPurchasing,
    refetchInterval: ({state}) => state.data?.shouldRetry && RETRY_INTERVAL_MS,
    meta: {isPersisted: false},
  });

  useEffect(
    () =>
      billing.subscribeToPurchases(() =>
        queryClient.invalidateQueries({queryKey: billingKeys.recovery}),
      ),
    [billing, queryClient],
  );
}
