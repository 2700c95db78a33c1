import App from '../src/App';
import FakeBilling from './FakeBilling';
import createFakeSignIn from './fakeSignIn';
import FakeStoreSheet from './FakeStoreSheet';

/** Returns the app's root component with the test login and the fake store. */
export default function createDevRoot(deviceServices, config) {
  const billing = new FakeBilling(config);
  const services = {
    ...deviceServices,
    config,
    billing,
    signIn: createFakeSignIn(),
  };

  return function DevRoot() {
    return (
      <App services={services}>
        <FakeStoreSheet billing={billing} />
      </App>
    );
  };
}
