import LinearGradient from 'react-native-linear-gradient';
import createAudio from './audio';
import DatePicker from './DatePicker';
import createFiles from './files';
import createKeychain from './keychain';
import createPhotos from './photos';
import createPush from './push';
import createShare from './share';

/** The native adapters that need no store or provider credentials. */
export default function createDeviceServices() {
  return {
    DatePicker,
    LinearGradient,
    audio: createAudio(),
    files: createFiles(),
    keychain: createKeychain(),
    photos: createPhotos(),
    push: createPush(),
    share: createShare(),
  };
}
