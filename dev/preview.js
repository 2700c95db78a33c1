/** The entry point of the browser preview. */
import {AppRegistry, TextInput} from 'react-native';
import {name as appName} from '../app.json';
import createAudio from './browser/audio';
import DatePicker from './browser/DatePicker';
import createFiles from './browser/files';
import createKeychain from './browser/keychain';
import LinearGradient from './browser/LinearGradient';
import createPhotos from './browser/photos';
import createPush from './browser/push';
import createShare from './browser/share';
import createDevRoot from './createDevRoot';

// The bottom sheet calls this method, which react-native-web has only under its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const browserServices = {
  DatePicker,
  LinearGradient,
  audio: createAudio(),
  files: createFiles(),
  keychain: createKeychain(),
  photos: createPhotos(),
  push: createPush(),
  share: createShare(),
};
const Root = createDevRoot(browserServices, {apiUrl: process.env.API_URL});

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
