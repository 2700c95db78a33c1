import {API_URL} from './addresses';

function overrideOnlineState() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOffline') !== 'true',
  });
}

/**
 * Disconnects or reconnects an open app. The bundle stays reachable, as it does on a phone, so
 * `page.reload()` is a cold start without a connection.
 */
export default async function setOffline(page, isOffline) {
  if (isOffline) {
    await page.route(`${API_URL}/**`, route =>
      route.abort('internetdisconnected'),
    );
  } else {
    await page.unroute(`${API_URL}/**`);
  }
  await page.addInitScript(overrideOnlineState);
  await page.evaluate(overrideOnlineState);
  await page.evaluate(value => {
    sessionStorage.setItem('isOffline', value);
    navigator.connection.dispatchEvent(new Event('change'));
  }, isOffline);
}
