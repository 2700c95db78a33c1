import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const VALID_ENV = {
  API_URL: 'https://api.example.com',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.1-ios',
};

let projectDirectory;

function writeEnvFile(env) {
  const lines = Object.entries(env).map(([name, value]) => `${name}=${value}`);
  writeFileSync(`${projectDirectory}/.env`, lines.join('\n'));
}

function runCheck(platform) {
  const scriptPath = path.resolve('scripts/checkReleaseConfig.js');
  return spawnSync(process.execPath, [scriptPath, platform], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
}

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'keepsong-'));
  mkdirSync(`${projectDirectory}/android/app`, {recursive: true});
  writeFileSync(`${projectDirectory}/android/app/google-services.json`, '{}');
  writeEnvFile(VALID_ENV);
});

afterEach(() => rmSync(projectDirectory, {recursive: true}));

test.each(['ios', 'android'])(
  'a complete %s configuration passes',
  platform => {
    expect(runCheck(platform)).toMatchObject({status: 0, stderr: ''});
  },
);

test.each([
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'https://api.example.com/'],
  ['GOOGLE_WEB_CLIENT_ID', ''],
  ['GOOGLE_IOS_URL_SCHEME', 'com.googleusercontent.apps.1-web'],
])('%s="%s" stops the build', (name, value) => {
  writeEnvFile({...VALID_ENV, [name]: value});

  expect(runCheck('ios')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`error: ${name}`),
  });
});

test.each(['.env', 'android/app/google-services.json'])(
  'a missing %s stops the build',
  filePath => {
    rmSync(`${projectDirectory}/${filePath}`);

    expect(runCheck('android')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(filePath),
    });
  },
);
