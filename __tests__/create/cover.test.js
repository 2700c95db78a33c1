import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {setOnline} from '../support/renderApp';
import {
  continueDraft,
  getLastRequestBody,
  listRequests,
  mockRefusal,
  openDraft,
  pressButton,
  restartApp,
  selectOption,
  SONG,
  typeText,
} from './support';

const DESIGN = {type: 'design', templateId: 'sunset', paletteId: 'gold'};
const HIDDEN = {includeHiddenElements: true};

function getCanvasTitle() {
  const canvas = screen.getByTestId('cover-canvas', HIDDEN);
  return canvas.findByProps({testID: 'sleeve-title'}).props.children;
}

async function createFromCover() {
  await pressButton('Next');
  await pressButton('Create');
}

test('a skipped cover uploads nothing', async () => {
  await openDraft('cover');

  await createFromCover();

  expect(listRequests('/covers')).toEqual([]);
  expect(getLastRequestBody('/songs').coverId).toBeNull();
});

describe('a photo', () => {
  test('is uploaded once and used for the song', async () => {
    await openDraft('cover');
    await selectOption('Photo');

    await createFromCover();

    expect(getLastRequestBody('/songs').coverId).toBe('cover-1');
  });

  test('is uploaded from durable storage after a restart', async () => {
    await openDraft('cover');
    await selectOption('Photo');
    const {photos} = await restartApp();

    await continueDraft('cover');

    expect(photos.createFilePart).toHaveBeenCalledWith(
      expect.stringMatching(/documents\/.*\/draft\/photo\.jpg$/),
    );
  });

  test('that failed to upload is sent again by Retry', async () => {
    server.onPost('/covers').networkError();
    await openDraft('cover');
    await selectOption('Photo');
    server.onPost('/covers').reply(201, {id: 'retried-cover'});

    await pressButton('Retry');

    expect(listRequests('/covers')).toHaveLength(2);
    expect(screen.queryByText(/didn't upload/)).toBeNull();
  });

  test('that the server refuses shows the reason and no Retry', async () => {
    mockRefusal('/covers', 'file', 'That photo is over 25 MB.');
    await openDraft('cover');

    await selectOption('Photo');

    expect(screen.getByText('That photo is over 25 MB.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  test('that the server refuses brings Create back to the cover', async () => {
    mockRefusal('/covers', 'file', 'That photo is over 25 MB.');
    await openDraft('cover');
    await selectOption('Photo');

    await createFromCover();

    expect(screen.getByRole('radio', {name: 'Photo'})).toBeChecked();
    expect(listRequests('/songs')).toEqual([]);
  });

  test('picked offline is uploaded on reconnection', async () => {
    await openDraft('cover');
    await setOnline(false);
    await selectOption('Photo');
    expect(listRequests('/covers')).toHaveLength(0);

    await setOnline(true);

    expect(listRequests('/covers')).toHaveLength(1);
  });
});

describe('the photo picker', () => {
  test('keeps the previous cover when cancelled', async () => {
    const {photos} = await openDraft('cover', {cover: DESIGN});
    photos.pickPhoto.mockResolvedValue({status: 'cancelled'});

    await selectOption('Photo');

    expect(screen.getByRole('radio', {name: 'Sunset'})).toBeChecked();
  });

  test('offers the maker when the permission is denied', async () => {
    const {photos} = await openDraft('cover');
    photos.pickPhoto.mockResolvedValue({status: 'denied'});
    await selectOption('Photo');

    await pressButton('Make a cover');

    expect(screen.getByRole('radio', {name: 'Vinyl'})).toBeChecked();
  });

  test('reports a photo that cannot be read', async () => {
    const {photos} = await openDraft('cover');
    photos.pickPhoto.mockRejectedValue(new Error('no asset'));

    await selectOption('Photo');

    expect(screen.getByText(/couldn't open that photo/)).toBeOnTheScreen();
  });
});

describe('a made cover', () => {
  test('is captured at 1024 pixels and used for the song', async () => {
    const {photos} = await openDraft('cover', {cover: DESIGN});

    await createFromCover();

    expect(photos.captureView).toHaveBeenCalledWith(expect.anything(), 1024);
    expect(getLastRequestBody('/songs').coverId).toBe('cover-1');
  });

  test('is remembered while another cover is tried', async () => {
    await openDraft('cover', {cover: DESIGN});
    await selectOption('Classic');

    await selectOption('Make a cover');

    expect(screen.getByRole('radio', {name: 'Gold'})).toBeChecked();
  });

  test('follows a title that is changed on Review', async () => {
    await openDraft('review', {cover: DESIGN});

    await typeText('Title', 'Thirty');

    expect(getCanvasTitle()).toBe('THIRTY');
  });

  test('that failed to upload is sent with the song by Retry', async () => {
    server.onPost('/covers').timeout();
    await openDraft('cover', {cover: DESIGN});
    await createFromCover();
    server.onPost('/covers').reply(201, {id: 'retried-cover'});

    await pressButton('Retry');

    expect(getLastRequestBody('/songs').coverId).toBe('retried-cover');
  });

  test('is uploaded again if the server has purged it', async () => {
    server
      .onPost('/songs')
      .reply(({data}) =>
        JSON.parse(data).coverId === 'cover-1'
          ? [422, {code: 'cover_not_found'}]
          : [201, SONG],
      );
    await openDraft('cover', {cover: DESIGN});

    await createFromCover();

    expect(getLastRequestBody('/songs').coverId).toBe('cover-2');
  });
});

test("another song's cover that no longer exists must be chosen again", async () => {
  mockRefusal('/songs', 'coverId', 'Choose it again.');
  await openDraft('review', {
    cover: {type: 'uploaded', coverId: 'old', coverUrl: '/covers/old'},
  });

  await pressButton('Create');

  expect(screen.getByText('Give it a cover')).toBeOnTheScreen();
  expect(screen.getByText('Choose it again.')).toBeOnTheScreen();
});
