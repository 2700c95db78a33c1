import {useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../../../../api/errors';
import {useSession} from '../../../../context/SessionContext';
import ConfirmSheet from '../../../common/ConfirmSheet';

export default function SignOutSheet({isOpen, onClose}) {
  const {signOut} = useSession();
  const {mutate, isPending, error} = useMutation({mutationFn: signOut});
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out?"
      message="Your songs, credits and draft will be here when you sign in again."
      errorMessage={error && getErrorMessage(error)}
      confirmTitle="Yes, sign out"
      cancelTitle="Stay signed in"
      isBusy={isPending}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}
