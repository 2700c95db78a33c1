import {useQuery} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {getDownloadReferences} from '../utils/fileReferences';

/** Returns the query for the `{song, timings}` saved with `download`, which may be undefined. */
export default function useDownloadedDetails(download) {
  const {files} = useServices();
  return useQuery({
    queryKey: ['downloads', download?.directory],
    queryFn: () => files.readJson(getDownloadReferences(download).details),
    enabled: Boolean(download),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: {isPersisted: false},
  });
}
