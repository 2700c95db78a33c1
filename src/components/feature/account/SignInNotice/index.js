import {ApiError} from '../../../../api/errors';
import {useSession} from '../../../../context/SessionContext';
import PROVIDER_NAMES from '../../../../utils/providerNames';
import Notice from '../../../common/Notice';

const END_REASON_NOTICES = {
  expired: {
    message: 'Your session has expired. Sign in to pick up where you left off.',
  },
  deleted: {tone: 'success', message: 'Your account has been deleted.'},
};

function getFailureMessage({provider, error}) {
  return error instanceof ApiError
    ? error.message
    : `We couldn't sign you in with ${PROVIDER_NAMES[provider.id]}. Try again.`;
}

/** Says how the latest `attempt` ended or, before the first one, why the last session ended. */
export default function SignInNotice({attempt, onRetry}) {
  const {endReason} = useSession();
  if (!attempt) {
    const notice = END_REASON_NOTICES[endReason];
    return notice ? <Notice {...notice} /> : null;
  }
  if (attempt.status === 'cancelled') {
    return <Notice message="Sign-in was cancelled." />;
  }
  if (attempt.status === 'failed') {
    return (
      <Notice
        tone="error"
        message={getFailureMessage(attempt)}
        action={{title: 'Retry', onPress: () => onRetry(attempt.provider)}}
      />
    );
  }
  return null;
}
