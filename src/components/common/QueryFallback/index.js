import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {getErrorMessage} from '../../../api/errors';
import StateMessage from '../StateMessage';

/** The offline, error or loading state of a query that has no data. `children` is the skeleton. */
export default function QueryFallback({query, children}) {
  if (query.isPaused) {
    return (
      <StateMessage
        Icon={WifiOff}
        title="You're offline"
        message="This will load as soon as you're connected again."
      />
    );
  }
  if (query.isError) {
    return (
      <StateMessage
        Icon={CloudAlert}
        title="That didn't load"
        message={getErrorMessage(query.error)}
        action={{title: 'Retry', variant: 'secondary', onPress: query.refetch}}
      />
    );
  }
  return children;
}
