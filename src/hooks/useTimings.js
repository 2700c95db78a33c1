import {useSelector} from 'react-redux';
import {useTimingsQuery} from '../api/songs';
import {selectAnyDownload} from '../stores/slices/downloads';
import useDownloadedDetails from './useDownloadedDetails';

/** Returns `{timings, query}` for a ready version, from its download if it has one. */
export default function useTimings({songId, versionNumber}) {
  const download = useSelector(state =>
    selectAnyDownload(state, songId, versionNumber),
  );
  const savedDetails = useDownloadedDetails(download);
  const query = useTimingsQuery(songId, versionNumber, {
    enabled: !download || savedDetails.isError,
  });
  return {timings: query.data ?? savedDetails.data?.timings, query};
}
