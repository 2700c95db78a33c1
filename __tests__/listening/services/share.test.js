import Share from 'react-native-share';
import createShare from '../../../src/services/share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('a link is shared as one text with its message', async () => {
  await createShare().shareLink({
    title: 'Song',
    message: 'Listen',
    url: 'https://example.com/s/1',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    subject: 'Song',
    message: 'Listen\nhttps://example.com/s/1',
    failOnCancel: false,
  });
});

test('a file is shared as audio', async () => {
  await createShare().shareAudioFile({
    title: 'Song',
    uri: 'file:///cache/Song.m4a',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    subject: 'Song',
    url: 'file:///cache/Song.m4a',
    type: 'audio/mp4',
    failOnCancel: false,
  });
});
