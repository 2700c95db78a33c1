import deburr from 'lodash/deburr';

// Matches the server's fold_for_search for Latin letters and for the punctuation that keyboards type.
function foldForSearch(text) {
  return deburr(text.normalize('NFKD'))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The offline equivalent of GET /songs?search=&status=. */
export default function filterSongs(songs, {search = '', status}) {
  const foldedSearch = foldForSearch(search);
  return songs.filter(
    song =>
      (!status || song.status === status) &&
      (!foldedSearch || foldForSearch(song.title).includes(foldedSearch)),
  );
}
