import filterSongs from '../../src/utils/filterSongs';
import {buildLyricRows} from '../../src/utils/lyricRows';
import {mergeSong} from '../../src/utils/songVersions';
import {
  buildSong,
  buildSongInFlight,
  buildVersion,
  TIMINGS,
} from '../support/songs';

describe('filterSongs', () => {
  test.each([
    ['Zoë at Ten', 'zoe'],
    ['Zoe at Ten', 'ZOË'],
    ['Søren in Łódź', 'soren in lodz'],
    ["Grandpa's Garden", 'grandpa’s'],
    ['Go On, Mateo', 'go  on'],
    ['100% You', '%'],
  ])('finds %s by %s', (title, search) => {
    expect(filterSongs([{title}, {title: 'Other'}], {search})).toEqual([
      {title},
    ]);
  });
});

describe('mergeSong', () => {
  test('keeps the higher progress within a stage', () => {
    const song = mergeSong(
      buildSongInFlight('generating', 0.6),
      buildSongInFlight('generating', 0.4),
    );

    expect(song.versions[0].progress).toBe(0.6);
  });

  test('keeps a finished song finished', () => {
    expect(mergeSong(buildSong(), buildSongInFlight()).status).toBe('ready');
  });

  test('keeps a version that the incoming song lacks', () => {
    const versions = [
      buildVersion(),
      buildVersion({number: 2, status: 'queued'}),
    ];

    expect(mergeSong(buildSong({versions}), buildSong())).toMatchObject({
      status: 'in_progress',
      versions,
    });
  });

  test('takes the other fields from the incoming song', () => {
    expect(mergeSong(buildSong(), buildSong({title: 'New'})).title).toBe('New');
  });
});

describe('buildLyricRows', () => {
  const rows = buildLyricRows(TIMINGS.lines);

  test('marks only a long gap as an interlude', () => {
    expect(rows.filter(row => row.isInterlude)).toEqual([
      {isInterlude: true, startSec: 0, endSec: 10},
    ]);
  });

  test('titles only the first line of a section', () => {
    expect(rows.slice(1).map(row => row.sectionTitle)).toEqual([
      'Verse',
      undefined,
      undefined,
    ]);
  });
});
