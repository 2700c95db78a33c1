import countCharacters from '../../src/utils/countCharacters';
import {approveLyrics, hasStaleLyrics} from '../../src/utils/draft/lyrics';
import {createEmptyDraft} from '../../src/utils/draft/model';
import {buildSongRequest} from '../../src/utils/draft/request';
import {getDraftTitle} from '../../src/utils/draft/title';
import catalog from '../support/catalog.json';

const DRAFT = {
  ...createEmptyDraft(catalog.occasions[0]),
  stories: ['A story', '', ''],
  ownLyrics: 'Own lyrics',
};
const APPROVED_DRAFT = {
  ...DRAFT,
  approvedLyrics: approveLyrics(DRAFT, {
    text: 'Approved lyrics',
    isEdited: false,
  }),
};

// Each count is len(normalize_text(text)) on the server.
test.each([
  ['an emoji', '🎂', 1],
  ['a joined emoji', '👩\u200d👧', 3],
  ['a decomposed accent', 'e\u0301', 1],
  ['outer whitespace', ' \u00a0a\n', 1],
  ['a Windows line break', 'a\r\nb', 3],
  ['invisible characters', '\ufeffa\u200b\u00adb\0', 2],
  ['lone surrogates', 'a\ud83cb\udf82c', 3],
])('counts %s as the server does', (_, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('a single-line count collapses whitespace', () => {
  expect(countCharacters('a \n b', {isMultiline: false})).toBe(3);
});

test.each([
  [{title: ' My  Title '}, 'My Title'],
  [{title: ' ', recipientName: 'Dad'}, 'Happy Birthday, Dad'],
  [{recipientName: 'Ke$$ha $&'}, 'Happy Birthday, Ke$$ha $&'],
  [
    {stories: ['', 'rainy Sundays at home, with tea.', '']},
    'Rainy Sundays at home',
  ],
  [{stories: ['rain', '', '']}, 'Rain'],
  [
    {
      lyricsMode: 'own',
      ownLyrics: '[Intro]\r\nVerse 1:\r\nOh, the river runs\r\n',
    },
    'The river runs',
  ],
  [{stories: ['word '.repeat(20), '', '']}, 'My New Song'],
])('the title of %j is "%s"', (changes, expectedTitle) => {
  expect(getDraftTitle({...DRAFT, ...changes}, catalog)).toBe(expectedTitle);
});

test('a request for written lyrics leaves out own lyrics', () => {
  expect(buildSongRequest(APPROVED_DRAFT, catalog)).toMatchObject({
    ownLyrics: null,
    approvedLyrics: 'Approved lyrics',
  });
});

test('a request with own lyrics leaves out stories and approved lyrics', () => {
  const request = buildSongRequest(
    {...APPROVED_DRAFT, lyricsMode: 'own'},
    catalog,
  );

  expect(request).toMatchObject({
    ownLyrics: 'Own lyrics',
    stories: [],
    approvedLyrics: null,
  });
});

test.each([
  [{recipientName: 'Dad'}, true],
  [{relationship: 'Father'}, true],
  [{eventDate: '2027-05-02'}, true],
  [{stories: ['A story', 'Another', '']}, true],
  [{stories: ['A story ', '', '']}, false],
  [{title: 'New title'}, false],
  [{recipientName: 'Dad', lyricsMode: 'own'}, false],
])('after the change %j, staleness is %s', (changes, isStale) => {
  expect(hasStaleLyrics({...APPROVED_DRAFT, ...changes})).toBe(isStale);
});
