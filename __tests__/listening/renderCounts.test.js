import {screen} from '@testing-library/react-native';
import {pressControl} from '../support/renderApp';
import {
  buildSong,
  emitAudioEvent,
  renderLibrary,
  renderSong,
} from '../support/songs';

// Every part of these screens has a Text or a Touchable, so their renders reveal what re-rendered.
const mockRenders = {texts: [], controls: []};

jest.mock('../../src/components/common/Text', () => {
  const Text = jest.requireActual('../../src/components/common/Text').default;
  return props => {
    mockRenders.texts.push(props.children);
    return <Text {...props} />;
  };
});
jest.mock('../../src/components/common/Touchable', () => {
  const Touchable = jest.requireActual(
    '../../src/components/common/Touchable',
  ).default;
  return props => {
    mockRenders.controls.push(props.label);
    return <Touchable {...props} />;
  };
});

async function recordTickRenders(audio, fromSec, toSec) {
  await emitAudioEvent(audio, {type: 'position', positionSec: fromSec});
  mockRenders.texts = [];
  mockRenders.controls = [];
  await emitAudioEvent(audio, {type: 'position', positionSec: toSec});
  return mockRenders;
}

async function renderPlayingSong() {
  const {audio} = await renderSong();
  await screen.findByTestId('lyrics');
  await pressControl('button', 'Play');
  return audio;
}

test('a tick within a word and a second renders nothing', async () => {
  const audio = await renderPlayingSong();

  expect(await recordTickRenders(audio, 16.1, 16.2)).toEqual({
    texts: [],
    controls: [],
  });
});

test('a tick to the next word renders only the seek bar and the active line', async () => {
  const audio = await renderPlayingSong();

  expect(await recordTickRenders(audio, 16.9, 17)).toEqual({
    // A sung word has a second, highlighted copy.
    texts: ['0:17', '3:00', 'Always', 'Always', 'by', 'by', 'my', 'side'],
    controls: ['Always by my side'],
  });
});

test('a tick to the next line renders only that line and the previous one', async () => {
  const audio = await renderPlayingSong();

  const {controls} = await recordTickRenders(audio, 15.6, 15.8);

  expect(controls).toEqual(['You taught me to ride', 'Always by my side']);
});

test('a tick renders no library row', async () => {
  const {audio} = await renderLibrary(buildSong());
  await pressControl('button', 'Play Maya at Thirty');

  expect(await recordTickRenders(audio, 16, 17)).toEqual({
    texts: [],
    controls: [],
  });
});
