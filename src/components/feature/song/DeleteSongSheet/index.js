import {useNavigation} from '@react-navigation/native';
import {useDeleteSongMutation} from '../../../../api/songs';
import useDownloads from '../../../../hooks/useDownloads';
import usePlayer from '../../../../hooks/usePlayer';
import {showToast} from '../../../common/Toaster';
import MutationSheet from '../MutationSheet';

export default function DeleteSongSheet({song, ...sheetProps}) {
  const navigation = useNavigation();
  const downloads = useDownloads();
  const player = usePlayer();

  const deleteSong = useDeleteSongMutation(song.id, () => {
    player.removeSong(song.id);
    downloads.removeSongDownloads(song);
    showToast('The song is deleted.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <MutationSheet
      mutation={deleteSong}
      title="Delete this song?"
      message={`Every version of “${song.title}” is removed from your library and this phone, and its links stop working. Credits aren't returned.`}
      confirmTitle="Delete song"
      cancelTitle="Keep it"
      isDestructive
      onConfirm={deleteSong.mutate}
      {...sheetProps}
    />
  );
}
