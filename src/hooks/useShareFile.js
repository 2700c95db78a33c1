import {useMutation} from '@tanstack/react-query';
import {showToast} from '../components/common/Toaster';
import {useServices} from '../context/ServicesContext';
import useDownloads from './useDownloads';

/** Returns a mutation that hands the m4a of `track` to the system's share sheet. */
export default function useShareFile(song, track) {
  const {share} = useServices();
  const downloads = useDownloads();
  return useMutation({
    mutationFn: async () => {
      const uri = await downloads.exportTrack(song, track);
      await share.shareAudioFile({title: song.title, uri});
    },
    onError: () =>
      showToast(
        "We couldn't get the file. Check your connection and try again.",
        'error',
      ),
  });
}
