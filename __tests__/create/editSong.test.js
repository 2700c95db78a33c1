import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {pressControl, renderApp} from '../support/renderApp';
import {
  advanceToReview,
  getLastRequestBody,
  NAME_LABEL,
  pressButton,
  selectOption,
  SONG,
  typeText,
} from './support';

const SONG_URL = `/songs/${SONG.id}`;
const COVERED_SONG = {
  ...SONG,
  title: 'Thirty',
  genre: 'jazz',
  coverId: 'old-cover',
};

async function openSongAction(actionName, song = COVERED_SONG) {
  server.onGet('/songs').reply(200, {items: [song], nextCursor: null});
  server.onGet(SONG_URL).reply(200, song);
  server
    .onPatch(SONG_URL)
    .reply(({data}) => [200, {...song, ...JSON.parse(data)}]);
  await renderApp();
  await pressControl('tab', 'Library');
  await pressButton(new RegExp(`^${song.title}`));
  await pressButton('Song options');
  await pressButton(actionName);
}

function listSavedChanges() {
  return server.history.patch.map(({data}) => JSON.parse(data));
}

describe('editing the title and cover', () => {
  beforeEach(() => openSongAction('Edit title and cover'));

  test('Save is disabled until something changes', () => {
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('a new title keeps the cover and returns to the song', async () => {
    await typeText('Title', ' Maya  at Thirty ');

    await pressButton('Save');

    expect(listSavedChanges()).toEqual([
      {title: 'Maya at Thirty', coverId: 'old-cover'},
    ]);
    expect(
      screen.getByRole('button', {name: 'Song options'}),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Classic', null],
    ['Photo', 'cover-1'],
    ['Make a cover', 'cover-1'],
  ])('choosing %s saves coverId %s', async (optionName, coverId) => {
    await selectOption(optionName);

    await pressButton('Save');

    expect(listSavedChanges()).toEqual([{title: 'Thirty', coverId}]);
  });

  test('an empty title is not saved', async () => {
    await typeText('Title', '  ');

    await pressButton('Save');

    expect(screen.getByHintText('Give the song a title.')).toBeOnTheScreen();
  });

  test('a failed save keeps the changes for a retry', async () => {
    server.onPatch(SONG_URL).networkError();
    await typeText('Title', 'Forty');
    await pressButton('Save');

    await pressButton('Retry');

    expect(listSavedChanges().map(({title}) => title)).toEqual([
      'Forty',
      'Forty',
    ]);
  });

  test('Back discards changes only after a confirmation', async () => {
    await typeText('Title', 'Forty');
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(
      screen.getByRole('button', {name: 'Song options'}),
    ).toBeOnTheScreen();
    expect(listSavedChanges()).toEqual([]);
  });
});

test("a draft started from a song has that song's details and cover", async () => {
  await openSongAction(/^Edit as new song/);
  await advanceToReview();

  await pressButton('Create');

  expect(getLastRequestBody('/songs')).toMatchObject({
    title: 'Thirty',
    stories: SONG.stories,
    genre: 'jazz',
    coverId: 'old-cover',
  });
});

test('a suggested title follows the name in a draft started from its song', async () => {
  await openSongAction(/^Edit as new song/, {
    ...SONG,
    title: 'Happy Birthday, Maya',
  });
  await typeText(NAME_LABEL, 'Dad');

  await advanceToReview();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Happy Birthday, Dad',
  );
});
