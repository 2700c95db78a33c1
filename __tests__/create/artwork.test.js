import {fireEvent, render, screen} from '@testing-library/react-native';
import CoverArtwork from '../../src/components/feature/cover/CoverArtwork';
import SongCover from '../../src/components/feature/cover/SongCover';
import {coverTemplates} from '../../src/components/feature/cover/templates';
import {coverPalettes} from '../../src/theme/covers';
import {genreThemes} from '../../src/theme/genres';
import fitText from '../../src/utils/fitText';
import catalog from '../support/catalog.json';
import ServicesProvider from '../support/ServicesProvider';

const BOX = {width: 60, height: 30, maxFontSize: 15, lineHeight: 1};
const HIDDEN = {includeHiddenElements: true};
const SONG = {
  occasion: 'birthday',
  title: 'Thirty',
  coverId: 'cover-1',
  thumbnailUrl: '/thumbnail?token=1',
};

function renderComponent(element) {
  render(element, {wrapper: ServicesProvider});
}

describe('fitText', () => {
  test.each(['', 'A'])('sets "%s" at the largest size', text => {
    expect(fitText(text, BOX)).toEqual({fontSize: 15, lines: [text]});
  });

  test('breaks at spaces into lines of similar width', () => {
    expect(
      fitText('Ten Years, Same Kitchen', {...BOX, maxFontSize: 6}).lines,
    ).toEqual(['Ten Years,', 'Same Kitchen']);
  });

  test('breaks after a hyphen', () => {
    expect(fitText('Anna-Maria', BOX).lines).toEqual(['Anna-', 'Maria']);
  });

  test.each(['W', '乐', '👍🏽', '🇮🇪'])(
    'fits 60 code points of %s without splitting one',
    grapheme => {
      const text = grapheme.repeat(60 / [...grapheme].length);

      const {fontSize, lines} = fitText(text, BOX);

      expect(lines.join('')).toBe(text);
      expect(lines.every(line => line.startsWith(grapheme))).toBe(true);
      expect(lines.length * fontSize).toBeLessThanOrEqual(BOX.height);
    },
  );
});

test.each(Object.keys(coverTemplates))(
  'the %s template shows the title',
  templateId => {
    renderComponent(
      <CoverArtwork
        occasionId="memorial"
        templateId={templateId}
        title="Rose"
        size={300}
      />,
    );

    expect(screen.getByTestId('sleeve-title', HIDDEN)).toHaveTextContent(
      /^rose$/i,
    );
  },
);

test.each([
  ['occasions', coverPalettes],
  ['genres', genreThemes],
])("all of the catalog's %s have colours", (listName, themes) => {
  expect(catalog[listName].filter(({id}) => !themes[id])).toEqual([]);
});

describe('SongCover', () => {
  beforeEach(() => renderComponent(<SongCover song={SONG} size="thumbnail" />));

  test('caches an image under its id, not its signed URL', () => {
    expect(screen.getByTestId('cover-image', HIDDEN)).toHaveProp('source', {
      uri: SONG.thumbnailUrl,
      cacheKey: 'cover-cover-1-thumbnail',
    });
  });

  test('drops an image that fails to load', () => {
    fireEvent(screen.getByTestId('cover-image', HIDDEN), 'error');

    expect(screen.queryByTestId('cover-image', HIDDEN)).toBeNull();
  });
});
