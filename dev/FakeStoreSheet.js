import {useEffect, useState} from 'react';
import Button from '../src/components/common/Button';
import Sheet from '../src/components/common/Sheet';
import Text from '../src/components/common/Text';
import {SheetProvider} from '../src/context/SheetContext';

const PAYMENT_CHOICES = [
  {title: 'Pay', result: 'paid', variant: 'primary'},
  {title: 'Leave pending', result: 'pending'},
  {title: 'Decline payment', result: 'failed'},
];

function listSubscriptionChoices(billing, {status = 'active'}) {
  const createStatusChoice = (title, newStatus) => ({
    title,
    result: () => billing.changeSubscription({status: newStatus}),
  });
  return [
    {title: 'Send renewal', result: () => billing.renewSubscription()},
    status === 'canceled'
      ? createStatusChoice('Turn renewal on', 'active')
      : createStatusChoice('Turn renewal off', 'canceled'),
    createStatusChoice('Fail renewal', 'grace'),
    createStatusChoice('Expire plan', 'expired'),
  ];
}

function listManagementChoices(billing, state) {
  const {subscriptionReceipt, pendingReceipt, lastReceipt, isUnreachable} =
    state;
  return [
    ...(subscriptionReceipt
      ? listSubscriptionChoices(billing, subscriptionReceipt)
      : []),
    pendingReceipt && {
      title: 'Approve pending payment',
      result: () => billing.approvePendingPurchase(),
    },
    lastReceipt && {
      title: 'Replay last transaction',
      result: () => billing.replayLastTransaction(),
    },
    lastReceipt && {
      title: 'Refund last transaction',
      result: () => billing.refundLastTransaction(),
    },
    {
      title: isUnreachable ? 'Make store reachable' : 'Make store unreachable',
      result: () => billing.updateState({isUnreachable: !isUnreachable}),
    },
  ].filter(Boolean);
}

function SheetContent({billing, request: {product, state}, onChoose}) {
  const choices = product
    ? PAYMENT_CHOICES
    : listManagementChoices(billing, state);
  return (
    <>
      <Text color="textSecondary">
        {product
          ? `${product.productId} costs ${product.displayPrice}. No money is charged.`
          : 'Choose what the store does next.'}
      </Text>
      {choices.map(({title, result, variant = 'compact'}) => (
        <Button
          key={title}
          title={title}
          variant={variant}
          onPress={() => onChoose(result)}
        />
      ))}
    </>
  );
}

/** FakeBilling's payment sheet and subscription settings. */
export default function FakeStoreSheet({billing}) {
  const [request, setRequest] = useState(null);

  useEffect(() => {
    billing.presentSheet = content =>
      new Promise(resolve =>
        setRequest({...content, resolve, id: Date.now(), isOpen: true}),
      );
  }, [billing]);

  function closeSheet(result) {
    setRequest({...request, isOpen: false});
    request.resolve(result);
  }

  return (
    request && (
      <SheetProvider key={request.id}>
        <Sheet
          title="Test store"
          isOpen={request.isOpen}
          onClose={() => closeSheet(request.product && 'cancelled')}>
          <SheetContent
            billing={billing}
            request={request}
            onChoose={closeSheet}
          />
        </Sheet>
      </SheetProvider>
    )
  );
}
