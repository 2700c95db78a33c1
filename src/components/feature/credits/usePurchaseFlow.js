import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {usePurchaseMutation} from '../../../api/billing';
import {useBalance} from '../../../api/credits';
import {getErrorMessage} from '../../../api/errors';
import formatCredits from '../../../utils/formatCredits';

const INFORMATIONAL_CODES = [
  'purchase_cancelled',
  'purchase_pending',
  'purchase_unconfirmed',
];

function describeSuccess(checkout, result, previousBalance) {
  // grantedCredits is 0 if the store's notification reached the server before the receipt did.
  const addedCredits =
    result.grantedCredits ||
    result.planCredits + result.packCredits - previousBalance;
  const sentences = [
    checkout.successMessage,
    addedCredits > 0 && `${formatCredits(addedCredits)} added.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Your purchase is confirmed.';
}

/** Runs a purchase and holds its outcome as the props of a Notice. */
export default function usePurchaseFlow(onSuccess) {
  const mutation = usePurchaseMutation();
  const balance = useBalance();
  const [outcome, setOutcome] = useState(null);
  const clearNotice = useCallback(() => setOutcome(null), []);

  useFocusEffect(useCallback(() => clearNotice, [clearNotice]));

  async function purchaseOffer(offer, checkout) {
    clearNotice();
    try {
      const result = await mutation.mutateAsync({
        productId: offer.id,
        isDowngrade: checkout.action === 'downgrade',
      });
      const message = describeSuccess(checkout, result, balance);
      setOutcome({notice: {tone: 'success', message}});
      onSuccess(message);
    } catch (error) {
      const tone = INFORMATIONAL_CODES.includes(error.code) ? 'info' : 'error';
      setOutcome({
        notice: {tone, message: getErrorMessage(error)},
        unchangedBalance: balance,
      });
    }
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
