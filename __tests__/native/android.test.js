import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {name as appName} from '../../app.json';
import {fonts} from '../../src/theme';

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/keepsong`;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const {application} = parser.parse(
  readFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
).manifest;
const buildScript = readFile('android/app/build.gradle');
const xmlPaths = readdirSync(MAIN_DIRECTORY, {recursive: true})
  .filter(fileName => fileName.endsWith('.xml'))
  .map(fileName => `${MAIN_DIRECTORY}/${fileName}`);

function readFile(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the references, such as "@color/accent", that the file at `xmlPath` defines. */
function listDefinedResources(xmlPath) {
  const {dir: directory, name} = path.parse(xmlPath);
  const [type] = path.basename(directory).split('-');
  if (type !== 'values') {
    return [`@${type}/${name}`];
  }
  const elements = readFile(xmlPath).matchAll(/<(\w+) name="(\w+)"/g);
  return [...elements].map(([, tag, valueName]) => `@${tag}/${valueName}`);
}

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readFile(xmlPath))).toBe(true);
});

test('every referenced resource is defined', () => {
  const references = xmlPaths.flatMap(
    xmlPath => readFile(xmlPath).match(/@\w+\/\w+/g) ?? [],
  );

  expect(references).toContain('@mipmap/ic_launcher');
  expect(xmlPaths.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

test.each([application, application.activity, application.service])(
  "the manifest's class $name exists",
  ({name}) => {
    const className = name.slice(1);

    expect(readFile(`${KOTLIN_DIRECTORY}/${className}.kt`)).toContain(
      `class ${className} `,
    );
  },
);

test('the activity starts the component that the entry points register', () => {
  expect(readFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test("cleartext traffic follows React Native's debug-only placeholder", () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application.networkSecurityConfig).toBeUndefined();
});

test('only the upload key can sign a release', () => {
  expect(buildScript.match(/signingConfig\b.*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("upload")',
  ]);
});

test("the build copies the theme's fonts under their theme names", () => {
  const fontPaths = buildScript.match(/node_modules\/.+\.ttf/g);
  const [, pattern, replacement] = buildScript.match(/rename\("(.+)", "(.+)"/);

  const fontNames = fontPaths
    .filter(fontPath => existsSync(fontPath))
    .map(fontPath =>
      path.parse(fontPath).name.replace(new RegExp(pattern), replacement),
    );

  expect(fontNames.sort()).toEqual(Object.values(fonts).sort());
});

test("the app compiles against expo-notifications' version of FCM", () => {
  const [expectedDependency] = readFile(
    'node_modules/expo-notifications/android/build.gradle',
  ).match(/com\.google\.firebase:firebase-messaging:[\d.]+/);

  expect(buildScript).toContain(`"${expectedDependency}"`);
});

test("Android Studio uses the Gradle version of React Native's wrapper", () => {
  const propertiesPath = 'gradle/wrapper/gradle-wrapper.properties';

  expect(readFile(`android/${propertiesPath}`)).toBe(
    readFile(`node_modules/@react-native/gradle-plugin/${propertiesPath}`),
  );
});

test("react-native-share's file provider covers the cache directory", () => {
  const {paths} = parser.parse(
    readFile(
      'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
    ),
  );

  expect(paths['cache-path'].path).toBe('/');
});
