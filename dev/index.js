/** The entry point of debug builds on a phone. */
import {AppRegistry, NativeModules} from 'react-native';
import {name as appName} from '../app.json';
import createDeviceServices from '../src/services/deviceServices';
import createDevRoot from './createDevRoot';

const API_PORT = 8000;

// `npm run dev` serves the API from the computer that Metro runs on.
function getMetroHostname() {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return new URL(scriptURL).hostname || 'localhost';
}

const Root = createDevRoot(createDeviceServices(), {
  apiUrl: `http://${getMetroHostname()}:${API_PORT}`,
});

AppRegistry.registerComponent(appName, () => Root);
