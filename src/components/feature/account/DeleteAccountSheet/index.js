import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useCreditsQuery} from '../../../../api/credits';
import {getErrorMessage} from '../../../../api/errors';
import {useServices} from '../../../../context/ServicesContext';
import {useSession} from '../../../../context/SessionContext';
import ConfirmSheet from '../../../common/ConfirmSheet';
import Notice from '../../../common/Notice';
import TextField from '../../../common/TextField';
import useManageSubscription from '../../credits/useManageSubscription';
import {describeLosses, describeSubscription} from './warnings';

const CONFIRMATION_WORD = 'DELETE';

function SubscriptionWarning({subscription}) {
  const {billing} = useServices();
  const manageSubscription = useManageSubscription();
  const manageAction = {
    title: 'Manage',
    label: 'Manage subscription',
    onPress: manageSubscription,
  };
  return (
    <Notice
      message={describeSubscription(subscription)}
      action={subscription?.store === billing.store && manageAction}
    />
  );
}

export default function DeleteAccountSheet({isOpen, onClose}) {
  const {deleteAccount} = useSession();
  const {data: wallet} = useCreditsQuery();
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: deleteAccount,
  });
  const [isConfirmed, setIsConfirmed] = useState(false);

  function handleClose() {
    setIsConfirmed(false);
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Delete your account?"
      message={describeLosses(wallet)}
      errorMessage={error && getErrorMessage(error)}
      confirmTitle="Delete my account"
      cancelTitle="Keep my account"
      isDestructive
      isBusy={isPending}
      isConfirmDisabled={!isConfirmed}
      onConfirm={mutate}
      onClose={handleClose}>
      <SubscriptionWarning subscription={wallet?.subscription} />
      {/* Uncontrolled, because a value would reach the sheet's portal one render late. */}
      <TextField
        InputComponent={BottomSheetTextInput}
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={text =>
          setIsConfirmed(text.trim().toUpperCase() === CONFIRMATION_WORD)
        }
      />
    </ConfirmSheet>
  );
}
