import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/common/Toaster';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import ROUTES from '../../navigator/routes';
import {clearDraft} from '../../stores/slices/draft';
import {locateRefusal} from '../../utils/draft/refusals';

/** Stays on Review while the create mutation is pending, then opens the song or the refused field. */
export default function useCreationNavigation({
  isPending,
  data: song,
  error,
  reset,
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useDispatch();
  const promptForNotifications = useNotificationPrompt();

  // Success clears the draft, which would discard any edit made in the meantime.
  usePreventRemove(isPending, () =>
    showToast('One moment. Your song is being sent.', 'info'),
  );

  const openSong = useEffectEvent(() => {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, {name: ROUTES.song, params: {songId: song.id}}],
    });
    dispatch(clearDraft());
    promptForNotifications();
  });

  useEffect(() => {
    if (song) {
      openSong();
    }
  }, [song]);

  useEffect(() => {
    const route = locateRefusal(error)?.route;
    if (route && route !== ROUTES.review) {
      navigation.push(route, {isRevision: true, fieldErrors: error.fields});
    }
  }, [error, navigation]);

  // The cause of an error may be fixed on the screen that covers Review.
  useEffect(() => {
    if (error && !isFocused) {
      reset();
    }
  }, [error, isFocused, reset]);
}
