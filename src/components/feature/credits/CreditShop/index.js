import {useState} from 'react';
import {useProductsQuery} from '../../../../api/billing';
import {getErrorMessage} from '../../../../api/errors';
import {useServices} from '../../../../context/ServicesContext';
import useIsOnline from '../../../../hooks/useIsOnline';
import Screen from '../../../common/Screen';
import BalanceSummary from '../BalanceSummary';
import describeCheckout from '../checkout';
import LedgerList from '../LedgerList';
import OfferList from '../OfferList';
import {buildOffers, findOffer} from '../offers';
import PurchaseFooter from '../PurchaseFooter';
import RenewalTerms from '../RenewalTerms';
import StoreActions from '../StoreActions';
import usePurchaseFlow from '../usePurchaseFlow';

function getAvailabilityNotice(isOnline, productsQuery, offer) {
  if (!isOnline) {
    return {
      tone: 'offline',
      message: "You're offline. Connect to buy credits.",
    };
  }
  if (offer.displayPrice || productsQuery.isPending) {
    return undefined;
  }
  if (productsQuery.isError) {
    const action = {title: 'Retry', onPress: productsQuery.refetch};
    return {
      tone: 'error',
      message: getErrorMessage(productsQuery.error),
      action,
    };
  }
  return {message: "Your store doesn't offer this one. Choose another."};
}

/** The Credits screen once `wallet` and `catalog` have loaded. */
export default function CreditShop({
  header,
  wallet,
  catalog,
  onRefresh,
  onPurchased,
}) {
  const {billing} = useServices();
  const isOnline = useIsOnline();
  const productsQuery = useProductsQuery(catalog);
  const {notice, isPurchasing, purchaseOffer, clearNotice} = usePurchaseFlow(
    wallet,
    onPurchased,
  );
  // The default is the smallest commitment.
  const [selectedId, setSelectedId] = useState(catalog.packs[0].id);

  const offers = buildOffers(catalog, productsQuery.data);
  const offer = findOffer(offers, selectedId);
  const checkout = describeCheckout(offer, offers, wallet, billing.store);

  function selectOffer(offerId) {
    if (!isPurchasing) {
      clearNotice();
      setSelectedId(offerId);
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <PurchaseFooter
          checkout={checkout}
          notice={
            notice ?? getAvailabilityNotice(isOnline, productsQuery, offer)
          }
          isBusy={isPurchasing || productsQuery.isLoading}
          isDisabled={!isOnline}
          onPurchase={() => purchaseOffer(offer, checkout)}
        />
      }>
      <LedgerList onRefresh={onRefresh}>
        <BalanceSummary wallet={wallet} offers={offers} />
        <OfferList
          offers={offers}
          subscription={wallet.subscription}
          selectedId={selectedId}
          onSelect={selectOffer}
        />
        <StoreActions />
        <RenewalTerms />
      </LedgerList>
    </Screen>
  );
}
