import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {registerDevice} from '../api/profile';
import {showToast} from '../components/common/Toaster';
import {useServices} from '../context/ServicesContext';
import ROUTES from '../navigator/routes';
import usePushPermission from './usePushPermission';

// A query, so that it waits for a connection and resends a rotated token when the app becomes active.
function useDeviceRegistration() {
  const {push} = useServices();
  const {permission} = usePushPermission();
  useQuery({
    queryKey: ['push', 'registration'],
    queryFn: async () => {
      const registration = await push.register();
      await registerDevice(registration);
      return registration;
    },
    enabled: permission === 'granted',
    meta: {isPersisted: false},
  });
}

function isSongOpen(navigation, songId) {
  const route = navigation.getCurrentRoute();
  return route?.name === ROUTES.song && route.params.songId === songId;
}

/** Registers this phone for ready notices, and opens the song of a tapped one. */
export default function useReadyNotices() {
  const {push} = useServices();
  const navigation = useNavigation();
  const {dismissAll: dismissSheets} = useBottomSheetModal();
  useDeviceRegistration();

  useEffect(() => {
    function openSong(notice) {
      dismissSheets();
      navigation.navigate(ROUTES.song, notice);
    }

    function announceSong(notice) {
      if (!isSongOpen(navigation, notice.songId)) {
        showToast('Your song is ready.', 'success', {
          title: 'Listen',
          onPress: () => openSong(notice),
        });
      }
    }

    const unsubscribeFromTaps = push.subscribeToTaps(openSong);
    const unsubscribeFromNotices =
      push.subscribeToForegroundNotices(announceSong);
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromNotices();
    };
  }, [dismissSheets, navigation, push]);
}
