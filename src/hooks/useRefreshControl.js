import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../theme';
import useIsOnline from './useIsOnline';

/** Returns a list's `refreshControl`, which spins until the promise from `onRefresh` resolves. */
export default function useRefreshControl(onRefresh) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // An offline request is paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      colors={[colors.accentLight]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.accentLight}
      onRefresh={handleRefresh}
    />
  );
}
