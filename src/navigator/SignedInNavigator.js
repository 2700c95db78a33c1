import {createNativeStackNavigator} from '@react-navigation/native-stack';
import useDownloadCleanup from '../hooks/useDownloadCleanup';
import usePlaybackSync from '../hooks/usePlaybackSync';
import usePurchaseRecovery from '../hooks/usePurchaseRecovery';
import useReadyNotices from '../hooks/useReadyNotices';
import useSongUpdates from '../hooks/useSongUpdates';
import CoverScreen from '../screens/Cover/Cover.screen';
import CreditsScreen from '../screens/Credits/Credits.screen';
import EditSongScreen from '../screens/EditSong/EditSong.screen';
import LyricsPreviewScreen from '../screens/LyricsPreview/LyricsPreview.screen';
import ReviewScreen from '../screens/Review/Review.screen';
import SongScreen from '../screens/Song/Song.screen';
import SoundScreen from '../screens/Sound/Sound.screen';
import StoryScreen from '../screens/Story/Story.screen';
import ROUTES from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
// From iOS 26 a swipe anywhere goes back by default, which competes with a drag of the seek bar.
const SONG_OPTIONS = {fullScreenGestureEnabled: false};

// A component of its own, so that these subscriptions never re-render the navigator.
function AccountSubscriptions() {
  useDownloadCleanup();
  usePlaybackSync();
  usePurchaseRecovery();
  useReadyNotices();
  useSongUpdates();
  return null;
}

export default function SignedInNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        <Stack.Screen name={ROUTES.story} component={StoryScreen} />
        <Stack.Screen name={ROUTES.sound} component={SoundScreen} />
        <Stack.Screen name={ROUTES.cover} component={CoverScreen} />
        <Stack.Screen name={ROUTES.review} component={ReviewScreen} />
        <Stack.Screen
          name={ROUTES.lyricsPreview}
          component={LyricsPreviewScreen}
        />
        <Stack.Screen name={ROUTES.getCredits} component={CreditsScreen} />
        <Stack.Screen
          name={ROUTES.song}
          component={SongScreen}
          options={SONG_OPTIONS}
        />
        <Stack.Screen name={ROUTES.editSong} component={EditSongScreen} />
      </Stack.Navigator>
      <AccountSubscriptions />
    </>
  );
}
