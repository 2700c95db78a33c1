import AsyncStorage from '@react-native-async-storage/async-storage';
import {persistQueryClientSave} from '@tanstack/react-query-persist-client';
import {fireEvent, screen} from '@testing-library/react-native';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {
  createPersistOptions,
  createQueryClient,
} from '../../src/api/queryClient';
import {NO_FILTERS, songKeys, summarizeSong} from '../../src/api/songs/cache';
import {server, USER} from '../support/mockServer';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';
import {buildSong} from '../support/songs';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const ROW_HEIGHT = 84;
const VIEWPORT = {width: 390, height: 672};
// Seven screens of eight rows, the ten initial rows, and a partial row at each edge.
const MAX_MOUNTED_ROWS = 68;

// Its ids and signed URLs are as long as real ones.
function buildNumberedSong(number) {
  const id = String(number).padStart(36, '0');
  const coverUrl = `https://api.example.com/covers/${id}?token=${'t'.repeat(54)}`;
  return buildSong({
    id,
    title: `Song ${number}`,
    coverId: id,
    coverUrl,
    thumbnailUrl: `${coverUrl}&size=thumbnail`,
    ownLyrics: '歌'.repeat(3000),
  });
}

/** Persists the cache of a user who has listed and opened `songCount` songs. */
async function persistLibrary(songCount) {
  const queryClient = createQueryClient();
  const songs = range(songCount).map(buildNumberedSong);
  const pages = chunk(songs.map(summarizeSong), 20).map(items => ({
    items,
    nextCursor: items.at(-1).id,
  }));
  queryClient.setQueryData(songKeys.list(NO_FILTERS), {
    pages,
    pageParams: pages.map(
      (page, index) => pages[index - 1]?.nextCursor ?? null,
    ),
  });
  songs.forEach((song, index) =>
    queryClient.setQueryData(songKeys.detail(song.id), song, {
      updatedAt: index + 1,
    }),
  );
  await persistQueryClientSave({queryClient, ...createPersistOptions(USER.id)});
  return AsyncStorage.getItem(`account:${USER.id}:queries`);
}

async function launchWithSilentServer() {
  await persistLibrary(1000);
  server.reset();
  server.onAny().reply(() => new Promise(() => {}));
  await renderApp();
  await pressControl('tab', 'Library');
}

// Jest has no layout, so this reports the positions that a phone would measure.
async function scrollToOffset(y) {
  const list = screen.getByTestId('song-list');
  const contentSize = {width: VIEWPORT.width, height: 1000 * ROW_HEIGHT};
  fireEvent(list, 'layout', {nativeEvent: {layout: VIEWPORT}});
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  for (const title of screen.getAllByText(/^Song \d+$/)) {
    const rowIndex = Number(title.props.children.split(' ')[1]);
    const layout = {
      x: 0,
      y: rowIndex * ROW_HEIGHT,
      width: VIEWPORT.width,
      height: ROW_HEIGHT,
    };
    fireEvent(title, 'layout', {nativeEvent: {layout}});
  }
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: {x: 0, y},
      contentSize,
      layoutMeasurement: VIEWPORT,
    },
  });
  // The list mounts one batch of rows after each render.
  for (let batchIndex = 0; batchIndex < 8; batchIndex += 1) {
    await advanceTime(100);
  }
}

describe('a cached library of 1,000 songs', () => {
  test('is listed before any reply arrives', async () => {
    await launchWithSilentServer();

    expect(screen.getByText('Song 0')).toBeOnTheScreen();
  });

  test('is searchable to its last song before any reply arrives', async () => {
    await launchWithSilentServer();

    fireEvent.changeText(screen.getByLabelText('Search by title'), '999');

    expect(screen.getByText('Song 999')).toBeOnTheScreen();
  });

  test('mounts a bounded number of rows in the middle of the list', async () => {
    await launchWithSilentServer();

    await scrollToOffset(500 * ROW_HEIGHT);

    expect(screen.getByText('Song 500')).toBeOnTheScreen();
    expect(screen.getAllByTestId('song-row').length).toBeLessThanOrEqual(
      MAX_MOUNTED_ROWS,
    );
  });
});

describe('the persisted cache', () => {
  test('of 5,000 songs stays readable on Android', async () => {
    const json = await persistLibrary(5000);

    expect(Buffer.byteLength(json)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });

  test('keeps the details of the songs that were opened last', async () => {
    const {queries} = JSON.parse(await persistLibrary(100)).clientState;

    const titles = queries.map(({state}) => state.data.title);

    expect(titles).toContain('Song 99');
    expect(titles).not.toContain('Song 0');
  });
});
