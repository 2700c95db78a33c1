import {useNavigation} from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-3';
import {useEffect} from 'react';
import useRemoveLocalSong from '../../../../hooks/useRemoveLocalSong';
import StateMessage from '../../../common/StateMessage';

/** The state of a song that was deleted on another device. Showing it deletes this phone's copy. */
export default function DeletedSong({songId}) {
  const navigation = useNavigation();
  const removeLocalSong = useRemoveLocalSong();
  useEffect(() => {
    removeLocalSong(songId);
  }, [removeLocalSong, songId]);

  return (
    <StateMessage
      Icon={Disc}
      title="This song is gone"
      message="It was deleted from your library."
      action={{title: 'Go back', onPress: navigation.goBack}}
    />
  );
}
