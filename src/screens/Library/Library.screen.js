import {useState} from 'react';
import {View} from 'react-native';
import BrandHeader from '../../components/common/BrandHeader';
import Notice from '../../components/common/Notice';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import Text from '../../components/common/Text';
import EmptyLibrary from '../../components/feature/library/EmptyLibrary';
import LibraryFilters from '../../components/feature/library/LibraryFilters';
import SongList from '../../components/feature/library/SongList';
import useIsOnline from '../../hooks/useIsOnline';
import useLibrarySongs from '../../hooks/useLibrarySongs';
import styles from './Library.style';

const SKELETON_HEIGHTS = [76, 76, 76, 76, 76];

/** Says why the listed songs may be out of date. */
function StaleNotice({query}) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        tone="offline"
        message="You're offline. Downloaded songs still play."
      />
    );
  }
  return (
    query.isError &&
    !query.isFetchNextPageError && (
      <Notice
        tone="error"
        message="Your library didn't update."
        action={{
          title: 'Retry',
          isBusy: query.isFetching,
          onPress: query.refetch,
        }}
      />
    )
  );
}

export default function LibraryScreen() {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(undefined);
  const search = searchText.trim();
  const {songs, isComplete, hasNextPage, query, reloadSongs} = useLibrarySongs(
    search,
    filter,
  );
  const hasSongs = songs.length > 0;

  function clearFilters() {
    setSearchText('');
    setFilter(undefined);
  }

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        Library
      </Text>
      {(hasSongs || searchText !== '' || filter !== undefined) && (
        <LibraryFilters
          search={searchText}
          filter={filter}
          onSearchChange={setSearchText}
          onFilterChange={setFilter}
        />
      )}
      {(hasSongs || isComplete) && <StaleNotice query={query} />}
    </View>
  );
  const empty = isComplete ? (
    <EmptyLibrary
      search={search}
      filter={filter}
      onClearFilters={clearFilters}
    />
  ) : (
    <QueryFallback query={query}>
      <Skeleton heights={SKELETON_HEIGHTS} />
    </QueryFallback>
  );

  return (
    <Screen header={<BrandHeader />} isScrollable={false}>
      <SongList
        songs={songs}
        query={query}
        hasNextPage={hasNextPage}
        header={header}
        empty={empty}
        onRefresh={reloadSongs}
      />
    </Screen>
  );
}
