import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectSongTrack} from '../stores/slices/player';

/** Moves the Song screen on when the player moves from `songId` to another song. */
export default function useFollowQueue(songId, isEnabled) {
  const navigation = useNavigation();
  const track = useSelector(selectSongTrack);
  const previousTrack = useRef(track);

  const handleTrackChange = useEffectEvent(() => {
    const hasLeftSong =
      previousTrack.current?.songId === songId && track?.songId !== songId;
    if (track && hasLeftSong && isEnabled && navigation.isFocused()) {
      navigation.setParams({
        songId: track.songId,
        versionNumber: track.versionNumber,
      });
    }
  });

  useEffect(() => {
    handleTrackChange();
    previousTrack.current = track;
  }, [track]);
}
