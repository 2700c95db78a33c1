import {useSelector} from 'react-redux';
import {useServices} from '../../../../context/ServicesContext';
import {selectDownloads} from '../../../../stores/slices/downloads';
import {getDownloadReferences} from '../../../../utils/fileReferences';
import SongCover from '../../cover/SongCover';

function selectCoverDownload(state, coverId) {
  return coverId
    ? selectDownloads(state).find(({song}) => song.coverId === coverId)
    : undefined;
}

/** A SongCover that uses a download's own copy, which the system's image cache cannot evict. */
export default function CachedCover({song, ...props}) {
  const {files} = useServices();
  const download = useSelector(state =>
    selectCoverDownload(state, song.coverId),
  );
  const localUri =
    download && files.resolveFileUri(getDownloadReferences(download).cover);
  return <SongCover song={song} localUri={localUri} {...props} />;
}
