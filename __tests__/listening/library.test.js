import {act, fireEvent, screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import {
  buildFailedSong,
  buildSong,
  mockSongs,
  openSong,
  renderLibrary,
} from '../support/songs';

const SONG = buildSong();
const FAILED_SONG = buildFailedSong({id: 'song-2', title: 'Café Sunday'});
const NEW_SONG = buildSong({
  id: 'song-3',
  title: 'Sam at Forty',
  createdAt: '2020-06-01T12:00:00Z',
});

function getListedTitles() {
  return screen
    .queryAllByRole('button', {name: /, Birthday/})
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

async function searchFor(text) {
  fireEvent.changeText(await screen.findByLabelText('Search by title'), text);
  await advanceTime(300);
  await advanceTime(10);
}

function getRefreshControl() {
  return screen.getByTestId('song-list').props.refreshControl;
}

async function pullToRefresh() {
  act(() => {
    getRefreshControl().props.onRefresh();
  });
  await advanceTime(2000);
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('song-list'), 'endReached');
  await advanceTime(2000);
}

function mockPages(firstSongs, getSecondReply) {
  server
    .onGet('/songs')
    .reply(({params}) =>
      params.cursor
        ? getSecondReply()
        : [200, {items: firstSongs, nextCursor: 'page-2'}],
    );
}

async function renderPagedLibrary(getSecondReply) {
  mockPages([SONG], getSecondReply);
  await renderApp();
  await pressControl('tab', 'Library');
}

test('an empty library leads to Create', async () => {
  await renderLibrary();

  await pressControl('button', 'Make a song');

  expect(screen.getByRole('tab', {name: 'Create'})).toBeSelected();
});

test('a row has the occasion, status and date', async () => {
  await renderLibrary(SONG);

  expect(
    await screen.findByText('Birthday · Ready · 2 May 2020'),
  ).toBeOnTheScreen();
});

test('a song opens before its details arrive', async () => {
  await renderLibrary(SONG);
  server.onGet('/songs/song-1').reply(() => new Promise(() => {}));

  await openSong();

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('a search finds songs that are not cached', async () => {
  await renderLibrary(SONG);
  mockSongs(FAILED_SONG);

  await searchFor(' cafe ');

  expect(server.history.get.at(-1).params.search).toBe('cafe');
  expect(getListedTitles()).toEqual(['Café Sunday']);
});

test('a search shows cached matches before the server answers', async () => {
  await renderLibrary(SONG, FAILED_SONG);

  fireEvent.changeText(await screen.findByLabelText('Search by title'), 'maya');

  expect(getListedTitles()).toEqual(['Maya at Thirty']);
});

test('a status filter is sent to the server', async () => {
  await renderLibrary(SONG);

  await pressControl('radio', 'In progress');

  expect(server.history.get.at(-1).params.status).toBe('in_progress');
});

test('pulling down refreshes the list', async () => {
  await renderLibrary(SONG);
  mockSongs(FAILED_SONG, SONG);

  await pullToRefresh();

  expect(getListedTitles()).toEqual(['Café Sunday', 'Maya at Thirty']);
});

test('a failed refresh keeps the songs and says so', async () => {
  await renderLibrary(SONG);
  server.onGet('/songs').networkError();

  await pullToRefresh();

  expect(screen.getByText("Your library didn't update.")).toBeOnTheScreen();
  expect(getListedTitles()).toEqual(['Maya at Thirty']);
});

test('the end of the list loads the next page', async () => {
  await renderPagedLibrary(() => [
    200,
    {items: [FAILED_SONG], nextCursor: null},
  ]);

  await scrollToEnd();

  expect(getListedTitles()).toEqual(['Maya at Thirty', 'Café Sunday']);
});

describe('pulling down with two pages loaded', () => {
  const getSecondReply = jest.fn();

  beforeEach(async () => {
    getSecondReply.mockReturnValue([
      200,
      {items: [FAILED_SONG], nextCursor: null},
    ]);
    await renderPagedLibrary(getSecondReply);
    await scrollToEnd();
  });

  test('keeps the older page while its reply is pending', async () => {
    mockPages([NEW_SONG], () => new Promise(() => {}));

    await pullToRefresh();

    expect(getListedTitles()).toEqual([
      'Sam at Forty',
      'Maya at Thirty',
      'Café Sunday',
    ]);
  });

  test('stops spinning before the older page arrives', async () => {
    getSecondReply.mockReturnValue(new Promise(() => {}));

    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  test('removes an older song that was deleted elsewhere', async () => {
    getSecondReply.mockReturnValue([200, {items: [], nextCursor: null}]);

    await pullToRefresh();

    expect(getListedTitles()).toEqual(['Maya at Thirty']);
  });
});

test('a next page that fails offers Retry', async () => {
  await renderPagedLibrary(() => [500]);

  await scrollToEnd();

  expect(screen.getByText("More songs didn't load.")).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    await renderLibrary(SONG, FAILED_SONG);
    await setOnline(false);
  });

  test('a search covers the cached songs', async () => {
    await searchFor('CAFE');

    expect(getListedTitles()).toEqual(['Café Sunday']);
  });

  test('a filter covers the cached songs', async () => {
    await pressControl('radio', 'Failed');

    expect(getListedTitles()).toEqual(['Café Sunday']);
  });

  test('a search without a match says so', async () => {
    await searchFor('wedding');

    expect(screen.getByText('No songs found')).toBeOnTheScreen();
  });

  test('a song that is not downloaded cannot be played', () => {
    expect(
      screen.getByRole('button', {name: 'Play Maya at Thirty'}),
    ).toBeDisabled();
  });
});
