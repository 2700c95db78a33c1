import Config from 'react-native-config';

/** The values of .env at build time. */
const config = {
  apiUrl: Config.API_URL,
  googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID,
};

export default config;
