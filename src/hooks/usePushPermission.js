import {useQuery} from '@tanstack/react-query';
import noop from 'lodash/noop';
import {useServices} from '../context/ServicesContext';

/** The system's notification permission, which is read again whenever the app becomes active. */
export default function usePushPermission() {
  const {push} = useServices();
  const {data: permission, refetch} = useQuery({
    queryKey: ['push', 'permission'],
    queryFn: push.getPermission,
    networkMode: 'always',
    meta: {isPersisted: false},
  });

  /** Prompts unless the user has answered before. Never rejects. */
  async function requestPermission() {
    if (permission === 'undetermined') {
      await push.requestPermission().catch(noop);
      await refetch();
    }
  }

  async function openSettings() {
    await push.openSettings();
    await refetch();
  }

  return {permission, requestPermission, openSettings};
}
