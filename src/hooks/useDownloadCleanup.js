import {useEffect} from 'react';
import useDownloads from './useDownloads';

/** Cancels running downloads when the account unmounts, so that none saves files after a deletion. */
export default function useDownloadCleanup() {
  const downloads = useDownloads();
  useEffect(() => () => downloads.cancelRunningDownloads(), [downloads]);
}
