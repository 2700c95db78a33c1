import {FlatList, View} from 'react-native';
import {useLedgerQuery} from '../../../../api/credits';
import useRefreshControl from '../../../../hooks/useRefreshControl';
import Notice from '../../../common/Notice';
import Skeleton from '../../../common/Skeleton';
import Text from '../../../common/Text';
import LedgerRow from '../LedgerRow';
import SectionTitle from '../SectionTitle';
import styles from './style';

const SKELETON_HEIGHTS = [52, 52];

function renderEntry({item}) {
  return <LedgerRow entry={item} />;
}

function LedgerStatus({query}) {
  const isIncomplete = query.isPending || query.hasNextPage;
  if (query.isPaused && isIncomplete) {
    return (
      <Notice
        tone="offline"
        message="Your history will load when you're connected again."
      />
    );
  }
  if (query.isError) {
    const onPress = query.isFetchNextPageError
      ? query.fetchNextPage
      : query.refetch;
    return (
      <Notice
        tone="error"
        message="Your history didn't load."
        action={{title: 'Retry', label: 'Retry history', onPress}}
      />
    );
  }
  if (isIncomplete) {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  if (query.data.length === 0) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        Nothing yet. Every credit you get or use will be listed here.
      </Text>
    );
  }
  return null;
}

/** The paged ledger. `children` scroll above it, and `onRefresh` returns a promise. */
export default function LedgerList({onRefresh, children}) {
  const query = useLedgerQuery();
  const refreshControl = useRefreshControl(onRefresh);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      testID="ledger"
      data={query.data}
      renderItem={renderEntry}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionTitle title="History" />
        </View>
      }
      ListFooterComponent={<LedgerStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
    />
  );
}
