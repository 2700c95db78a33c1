import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {usePurchaseMutation} from '../../../api/billing';
import {creditKeys, getBalance} from '../../../api/credits';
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
    result.grantedCredits || getBalance(result) - previousBalance;
  const sentences = [
    checkout.successMessage,
    addedCredits > 0 && `${formatCredits(addedCredits)} added.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Your purchase is confirmed.';
}

/** A notice is outdated once pending credits arrive or the plan's status changes. */
function isOutcomeCurrent(outcome, wallet) {
  return (
    getBalance(outcome.wallet) === getBalance(wallet) &&
    outcome.wallet.subscription?.status === wallet.subscription?.status
  );
}

/** Runs a purchase and holds its outcome as the props of a Notice. */
export default function usePurchaseFlow(wallet, onSuccess) {
  const queryClient = useQueryClient();
  const mutation = usePurchaseMutation();
  const [outcome, setOutcome] = useState(null);
  const clearNotice = useCallback(() => setOutcome(null), []);

  useFocusEffect(useCallback(() => clearNotice, [clearNotice]));

  function showNotice(notice) {
    setOutcome({notice, wallet: queryClient.getQueryData(creditKeys.wallet)});
  }

  async function purchaseOffer(offer, checkout) {
    clearNotice();
    try {
      const result = await mutation.mutateAsync({
        productId: offer.id,
        isDowngrade: checkout.action === 'downgrade',
      });
      const message = describeSuccess(checkout, result, getBalance(wallet));
      showNotice({tone: 'success', message});
      onSuccess(message);
    } catch (error) {
      const tone = INFORMATIONAL_CODES.includes(error.code) ? 'info' : 'error';
      showNotice({tone, message: getErrorMessage(error)});
    }
  }

  return {
    notice:
      outcome && isOutcomeCurrent(outcome, wallet) ? outcome.notice : null,
    isPurchasing: mutation.isPending,
    purchaseOffer,
    clearNotice,
  };
}
