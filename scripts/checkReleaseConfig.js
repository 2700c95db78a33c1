/** Stops a release build whose configuration would give a broken app. Argument: ios or android. */
const {existsSync, readFileSync} = require('node:fs');
const {parseEnv} = require('node:util');

const GOOGLE_SERVICES_PATH = 'android/app/google-services.json';
const API_URL_PATTERN = /^https:\/\/\S*[^\s/]$/;
const CLIENT_ID_PATTERN = /^\d+-\w+\.apps\.googleusercontent\.com$/;

/** Returns `[isMet, message]` for each requirement of `platform`. */
function listRequirements(platform, env) {
  const urlScheme = env.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  const requireClientId = name => [
    CLIENT_ID_PATTERN.test(env[name]),
    `${name} in .env must be a Google OAuth client id`,
  ];
  const platformRequirements = {
    ios: [
      requireClientId('GOOGLE_IOS_CLIENT_ID'),
      [
        env.GOOGLE_IOS_URL_SCHEME === urlScheme,
        'GOOGLE_IOS_URL_SCHEME in .env must be GOOGLE_IOS_CLIENT_ID with its parts reversed',
      ],
    ],
    android: [
      [existsSync(GOOGLE_SERVICES_PATH), `${GOOGLE_SERVICES_PATH} is missing`],
    ],
  };
  return [
    [
      API_URL_PATTERN.test(env.API_URL),
      'API_URL in .env must start with https:// and have no trailing slash',
    ],
    requireClientId('GOOGLE_WEB_CLIENT_ID'),
    ...platformRequirements[platform],
  ];
}

function checkReleaseConfig(platform) {
  const env = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  for (const [isMet, message] of listRequirements(platform, env)) {
    if (!isMet) {
      // Xcode lists lines with this prefix as build errors.
      console.error(`error: ${message}`);
      process.exitCode = 1;
    }
  }
}

checkReleaseConfig(process.argv[2]);
