import axios from 'axios';
import {convertToApiError} from './errors';

const REQUEST_TIMEOUT_MS = 15000;

export const client = axios.create({timeout: REQUEST_TIMEOUT_MS});

let handleUnauthorized;

export function configureClient({baseUrl, token, onUnauthorized}) {
  client.defaults.baseURL = baseUrl;
  client.defaults.headers.common.Authorization = token && `Bearer ${token}`;
  handleUnauthorized = onUnauthorized;
}

// A late 401 for an earlier session must not end the current one.
function isCurrentSessionRejected({response, config}) {
  const {Authorization} = client.defaults.headers.common;
  return (
    response?.status === 401 &&
    Boolean(Authorization) &&
    config.headers.Authorization === Authorization
  );
}

client.interceptors.response.use(undefined, error => {
  if (isCurrentSessionRejected(error)) {
    handleUnauthorized();
  }
  throw axios.isCancel(error) ? error : convertToApiError(error);
});
