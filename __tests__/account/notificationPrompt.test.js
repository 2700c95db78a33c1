import {act, renderHook} from '@testing-library/react-native';
import AccountDataProvider from '../../src/context/AccountDataProvider';
import {ServicesContext} from '../../src/context/ServicesContext';
import {SessionProvider} from '../../src/context/SessionContext';
import useNotificationPrompt from '../../src/hooks/useNotificationPrompt';
import {server, USER} from '../support/mockServer';
import {advanceTime, createServices} from '../support/renderApp';

async function renderPrompt() {
  const services = createServices();
  const wrapper = ({children}) => (
    <ServicesContext value={services}>
      <SessionProvider>
        <AccountDataProvider userId={USER.id}>{children}</AccountDataProvider>
      </SessionProvider>
    </ServicesContext>
  );
  const {result} = renderHook(useNotificationPrompt, {wrapper});
  // One render each for the keychain, the persisted store and the queries.
  for (let renderIndex = 0; renderIndex < 3; renderIndex++) {
    await advanceTime(1);
  }

  async function promptForNotifications() {
    await act(async () => result.current());
    await advanceTime(0);
  }
  return {push: services.push, promptForNotifications};
}

test('only the first song prompts', async () => {
  const {push, promptForNotifications} = await renderPrompt();

  await promptForNotifications();
  await promptForNotifications();

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a user who turned notifications off is not prompted', async () => {
  server.onGet('/me').reply(200, {...USER, notifyOnReady: false});
  const {push, promptForNotifications} = await renderPrompt();

  await promptForNotifications();

  expect(push.requestPermission).not.toHaveBeenCalled();
});
