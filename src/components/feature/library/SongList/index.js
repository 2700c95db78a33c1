import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import usePlayer from '../../../../hooks/usePlayer';
import useRefreshControl from '../../../../hooks/useRefreshControl';
import ROUTES from '../../../../navigator/routes';
import Notice from '../../../common/Notice';
import Spinner from '../../../common/Spinner';
import SongRow from '../SongRow';
import styles from './style';

// In screen heights: the visible one and three on each side stay mounted.
const WINDOW_SIZE = 7;

function NextPageStatus({query}) {
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message="More songs didn't load."
        action={{title: 'Retry', onPress: query.fetchNextPage}}
      />
    );
  }
  return <Spinner label="Loading more songs" style={styles.spinner} />;
}

// The returned function is stable, so a change to one song renders only that song's row.
function useRowRenderer(songs) {
  const navigation = useNavigation();
  const player = usePlayer();
  const latestSongs = useRef(songs);
  useEffect(() => {
    latestSongs.current = songs;
  }, [songs]);

  const openSong = useCallback(
    song => navigation.navigate(ROUTES.song, {songId: song.id}),
    [navigation],
  );
  const playSong = useCallback(
    song => player.toggleSong(song, latestSongs.current),
    [player],
  );
  return useCallback(
    ({item}) => <SongRow song={item} onOpen={openSong} onPlay={playSong} />,
    [openSong, playSong],
  );
}

/** A virtualized list of `songs` that pages through `query`. `onRefresh` returns a promise. */
export default function SongList({
  songs,
  query,
  hasNextPage,
  header,
  empty,
  onRefresh,
}) {
  const listRef = useRef(null);
  const renderRow = useRowRenderer(songs);
  const refreshControl = useRefreshControl(onRefresh);
  const [endReachedAtCount, setEndReachedAtCount] = useState(null);
  useScrollToTop(listRef);

  // The list reports its end only once, so a request that a refresh delays must be remembered.
  const {fetchNextPage, isFetching, isFetchNextPageError} = query;
  const shouldLoadNextPage =
    hasNextPage &&
    endReachedAtCount === songs.length &&
    !isFetching &&
    !isFetchNextPageError;
  useEffect(() => {
    if (shouldLoadNextPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldLoadNextPage]);

  return (
    <FlatList
      ref={listRef}
      testID="song-list"
      data={songs}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        hasNextPage ? <NextPageStatus query={query} /> : null
      }
      refreshControl={refreshControl}
      onEndReached={() => setEndReachedAtCount(songs.length)}
      onEndReachedThreshold={1}
    />
  );
}
