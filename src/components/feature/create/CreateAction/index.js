import {useNavigation} from '@react-navigation/native';
import {useBalance} from '../../../../api/credits';
import {getErrorMessage} from '../../../../api/errors';
import useIsOnline from '../../../../hooks/useIsOnline';
import ROUTES from '../../../../navigator/routes';
import formatCreditLine from '../../../../utils/formatCreditLine';
import Button from '../../../common/Button';
import Notice from '../../../common/Notice';
import Text from '../../../common/Text';

function describeCost({balance, isRetry, isPending}) {
  if (isPending) {
    return 'Sending your song to the studio…';
  }
  return isRetry
    ? "Uses 1 credit. You won't be charged twice."
    : formatCreditLine(balance);
}

function CreationError({error, onRetry}) {
  const navigation = useNavigation();
  const libraryAction = {
    title: 'Library',
    onPress: () => navigation.popTo(ROUTES.tabs, {screen: ROUTES.library}),
  };
  const actionsByCode = {
    cover_upload_failed: {title: 'Retry', onPress: onRetry},
    idempotency_conflict: libraryAction,
    too_many_in_flight: libraryAction,
  };
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={actionsByCode[error.code]}
    />
  );
}

/**
 * Review's footer. `isRetry` is true if the same request was sent before and its outcome is unknown;
 * it may have spent the last credit, so it can be sent again at any balance.
 */
export default function CreateAction({error, isRetry, isPending, onCreate}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const balance = useBalance();
  const needsCredits = balance === 0 && !isRetry && !isPending;

  if (!isOnline) {
    return (
      <>
        <Notice
          tone="offline"
          message="You're offline. Your draft is saved, so you can create it later."
        />
        <Button title="Create" isDisabled />
      </>
    );
  }
  return (
    <>
      {error && <CreationError error={error} onRetry={onCreate} />}
      <Text variant="bodySmall" color="accentPale" align="center">
        {describeCost({balance, isRetry, isPending})}
      </Text>
      {needsCredits ? (
        <Button
          title="Get credits"
          onPress={() => navigation.navigate(ROUTES.getCredits)}
        />
      ) : (
        <Button title="Create" isBusy={isPending} onPress={onCreate} />
      )}
    </>
  );
}
