import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {usePurchaseMutation} from '../../../api/billing';
import {useBalance} from '../../../api/credits';
import {getErrorMessage} from '../../../api/errors';

const INFORMATIONAL_CODES = [
  'purchase_cancelled',
  'purchase_pending',
  'purchase_unconfirmed',
];

/** Runs a purchase and holds its outcome as the props of a Notice. */
export default function usePurchaseFlow(onSuccess) {
  const mutation = usePurchaseMutation();
  const balance = useBalance();
  const [outcome, setOutcome] = useState(null);
  const clearNotice = useCallback(() => setOutcome(null), []);

  useFocusEffect(useCallback(() => clearNotice, [clearNotice]));

  async function purchaseOffer(offer, {action, successMessage}) {
    clearNotice();
    try {
      await mutation.mutateAsync({
        productId: offer.id,
        isUpgrade: action === 'upgrade',
      });
    } catch (error) {
      const tone = INFORMATIONAL_CODES.includes(error.code) ? 'info' : 'error';
      setOutcome({
        notice: {tone, message: getErrorMessage(error)},
        unchangedBalance: balance,
      });
      return;
    }
    setOutcome({notice: {tone: 'success', message: successMessage}});
    onSuccess(successMessage);
  }

  // The credits of a pending or unconfirmed purchase arrive later, which outdates its notice.
  const isOutdated = balance > outcome?.unchangedBalance;
  return {
    notice: isOutdated ? undefined : outcome?.notice,
    isPurchasing: mutation.isPending,
    purchaseOffer,
    clearNotice,
  };
}
