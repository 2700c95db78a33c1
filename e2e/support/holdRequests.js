import {API_URL} from './addresses';

/** Leaves requests to the API's `path` pending, until the returned function makes them all fail. */
export default async function holdRequests(page, path) {
  let abortRequests;
  const abortSignal = new Promise(resolve => {
    abortRequests = resolve;
  });
  await page.route(API_URL + path, route =>
    abortSignal.then(() => route.abort()),
  );
  return abortRequests;
}
