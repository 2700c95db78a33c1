import {useState} from 'react';
import Button from '../../../common/Button';
import ConfirmSheet from '../../../common/ConfirmSheet';
import Notice from '../../../common/Notice';
import Text from '../../../common/Text';
import useManageSubscription from '../useManageSubscription';

/** The main button. `notice` holds the props of a Notice. */
export default function PurchaseFooter({
  checkout,
  notice,
  isBusy,
  isDisabled,
  onPurchase,
}) {
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const manageSubscription = useManageSubscription();

  function handlePress() {
    if (checkout.action === 'manage') {
      return manageSubscription();
    }
    return checkout.warning ? setIsWarningOpen(true) : onPurchase();
  }

  function handleConfirm() {
    setIsWarningOpen(false);
    return onPurchase();
  }

  return (
    <>
      {notice && <Notice {...notice} />}
      {checkout.terms && (
        <Text variant="caption" color="accentPale" align="center">
          {checkout.terms}
        </Text>
      )}
      <Button
        title={checkout.title}
        isBusy={isBusy}
        isDisabled={isDisabled || checkout.action === 'unavailable'}
        onPress={handlePress}
      />
      <ConfirmSheet
        isOpen={isWarningOpen}
        title="You could lose credits"
        message={checkout.warning}
        confirmTitle="Switch anyway"
        cancelTitle="Not now"
        onConfirm={handleConfirm}
        onClose={() => setIsWarningOpen(false)}
      />
    </>
  );
}
