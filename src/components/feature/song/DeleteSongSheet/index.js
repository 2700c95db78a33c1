import {useNavigation} from '@react-navigation/native';
import {useDeleteSongMutation} from '../../../../api/songs';
import useRemoveLocalSong from '../../../../hooks/useRemoveLocalSong';
import {showToast} from '../../../common/Toaster';
import MutationSheet from '../MutationSheet';

export default function DeleteSongSheet({song, ...sheetProps}) {
  const navigation = useNavigation();
  const removeLocalSong = useRemoveLocalSong();

  const deleteSong = useDeleteSongMutation(song.id, () => {
    removeLocalSong(song.id);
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
