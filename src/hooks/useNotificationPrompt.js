import noop from 'lodash/noop';
import {useProfileQuery} from '../api/profile';
import usePushPermission from './usePushPermission';

/** Returns a function that asks for the notification permission, unless ready notices are off. */
export default function useNotificationPrompt() {
  const {notifyOnReady} = useProfileQuery().data;
  const {requestPermission} = usePushPermission();
  return notifyOnReady ? requestPermission : noop;
}
