import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import createBilling from './src/services/billing';
import config from './src/services/config';
import createDeviceServices from './src/services/deviceServices';
import createSignIn from './src/services/signIn';

const services = {
  ...createDeviceServices(),
  config,
  billing: createBilling(),
  signIn: createSignIn(config),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
