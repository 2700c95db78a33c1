/** The entry point of debug builds on a phone. */
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import createDeviceServices from '../src/services/deviceServices';
import createDevRoot from './createDevRoot';

const Root = createDevRoot(createDeviceServices(), {
  apiUrl: 'http://localhost:8000',
});

AppRegistry.registerComponent(appName, () => Root);
