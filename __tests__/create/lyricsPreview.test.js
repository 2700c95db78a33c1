import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {setOnline} from '../support/renderApp';
import {
  getLastRequestBody,
  listRequests,
  LYRICS,
  MEMORY,
  mockRefusal,
  NAME_LABEL,
  openDraft,
  pressButton,
  typeText,
} from './support';

const LYRICS_URL = '/previews/lyrics';
const FIRST_LINE = 'You taught me how to swim';
const EDITED_LYRICS = `${LYRICS}\nA line of my own`;
const SECOND_TAKE =
  '[Verse 1]\nA different first line\nAnd a different second line';

async function openPreview(draftChanges) {
  await openDraft('review', draftChanges);
  await pressButton(/^Preview the lyrics/);
}

async function editLyrics(text) {
  await openPreview();
  await pressButton('Edit lines');
  await typeText('Your lyrics', text);
}

function mockSecondTake() {
  server.onPost(LYRICS_URL).reply(200, {lyrics: SECOND_TAKE});
}

test.each(['Use these lyrics', 'Back'])(
  'previewed lyrics are sent after "%s"',
  async buttonName => {
    await openPreview();
    await pressButton(buttonName);

    await pressButton('Create');

    expect(getLastRequestBody('/songs').approvedLyrics).toBe(LYRICS);
  },
);

test('another take is requested without the current one', async () => {
  await openPreview();
  mockSecondTake();

  await pressButton('Another take');

  expect(getLastRequestBody(LYRICS_URL).approvedLyrics).toBeNull();
  expect(screen.getByText('A different first line')).toBeOnTheScreen();
});

test('the previous take can be restored', async () => {
  await openPreview();
  mockSecondTake();
  await pressButton('Another take');

  await pressButton('Previous take');

  expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
});

test('a failed take keeps the current one', async () => {
  await openPreview();
  server
    .onPost(LYRICS_URL)
    .reply(429, {code: 'rate_limited', message: 'Wait a minute.'});

  await pressButton('Another take');

  expect(screen.getByText('Wait a minute.')).toBeOnTheScreen();
  expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
});

test('a failed first take can be retried', async () => {
  server.onPost(LYRICS_URL).networkError();
  await openPreview();
  mockSecondTake();

  await pressButton('Retry');

  expect(screen.getByText('A different first line')).toBeOnTheScreen();
});

test('a preview opened offline loads on reconnection', async () => {
  await openDraft('review');
  await setOnline(false);
  await pressButton(/^Preview the lyrics/);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
});

test('a refused story leads to its field', async () => {
  mockRefusal(LYRICS_URL, 'stories.0', 'Please reword this.');
  await openPreview();

  await pressButton('Show me');

  expect(screen.getByHintText('Please reword this.')).toHaveDisplayValue(
    MEMORY,
  );
});

test('own lyrics are shown without takes', async () => {
  await openPreview({lyricsMode: 'own', ownLyrics: LYRICS});

  expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Another take'})).toBeNull();
});

describe('edited lyrics', () => {
  test('are sent even if the editor is left with Back', async () => {
    await editLyrics(EDITED_LYRICS);
    await pressButton('Back');

    await pressButton('Create');

    expect(getLastRequestBody('/songs').approvedLyrics).toBe(EDITED_LYRICS);
  });

  test('are replaced only after a confirmation', async () => {
    await editLyrics(EDITED_LYRICS);
    await pressButton('Done');

    await pressButton('Another take');
    expect(
      screen.getByText('A line of my own', {includeHiddenElements: true}),
    ).toBeOnTheScreen();

    await pressButton('Write another take');
    expect(screen.queryByText('A line of my own')).toBeNull();
  });

  test('that the server refuses stay in the editor with the reason', async () => {
    await editLyrics(EDITED_LYRICS);
    mockRefusal(LYRICS_URL, 'approvedLyrics', 'Cut some lines.');

    await pressButton('Done');

    expect(screen.getByHintText('Cut some lines.')).toHaveDisplayValue(
      EDITED_LYRICS,
    );
  });

  test('that were emptied bring Create back to the editor', async () => {
    await editLyrics('');
    await pressButton('Back');

    await pressButton('Create');

    expect(
      screen.getByHintText('Write at least 50 characters.'),
    ).toBeOnTheScreen();
    expect(listRequests('/songs')).toEqual([]);
  });
});

describe('after the name has changed since the preview', () => {
  beforeEach(async () => {
    await openPreview();
    await pressButton('Use these lyrics');
    await pressButton('Edit story');
    await typeText(NAME_LABEL, 'Dad');
    await pressButton('Done');
  });

  test('Review says so', () => {
    expect(screen.getByText(/You changed the story/)).toBeOnTheScreen();
  });

  test('Create sends the old lyrics only after a confirmation', async () => {
    await pressButton('Create');
    expect(listRequests('/songs')).toEqual([]);

    await pressButton('Create with these lyrics');
    expect(getLastRequestBody('/songs').approvedLyrics).toBe(LYRICS);
  });

  test('new lyrics can be written and are then sent without a question', async () => {
    mockSecondTake();
    await pressButton('Create');
    await pressButton('Write new lyrics');
    await pressButton('Back');

    await pressButton('Create');

    expect(getLastRequestBody('/songs').approvedLyrics).toBe(SECOND_TAKE);
  });
});
