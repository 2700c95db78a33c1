import {useEffect, useEffectEvent} from 'react';
import {getErrorMessage} from '../../../../api/errors';
import useIsOnline from '../../../../hooks/useIsOnline';
import ConfirmSheet from '../../../common/ConfirmSheet';
import Notice from '../../../common/Notice';

/** A ConfirmSheet that shows the busy, error and offline states of `mutation`. */
export default function MutationSheet({
  mutation,
  isConfirmDisabled,
  children,
  ...props
}) {
  const isOnline = useIsOnline();
  const {error, isPending} = mutation;

  const clearPreviousResult = useEffectEvent(() => {
    if (!isPending) {
      mutation.reset();
    }
  });
  useEffect(() => {
    if (props.isOpen) {
      clearPreviousResult();
    }
  }, [props.isOpen]);

  return (
    <ConfirmSheet
      errorMessage={isOnline && error && getErrorMessage(error)}
      isBusy={isPending}
      isConfirmDisabled={isConfirmDisabled || !isOnline || mutation.isSuccess}
      {...props}>
      {children}
      {!isOnline && (
        <Notice tone="offline" message="You're offline. Connect to continue." />
      )}
    </ConfirmSheet>
  );
}
