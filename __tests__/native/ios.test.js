import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {name as appName} from '../../app.json';
import {fonts} from '../../src/theme';

const project = xcode
  .project('ios/Keepsong.xcodeproj/project.pbxproj')
  .parseSync();
const {objects} = project.hash.project;
const info = readPlist('Info.plist');

function readFile(filePath) {
  return readFileSync(path.join('ios', filePath), 'utf8');
}

function readPlist(fileName) {
  return plist.parse(readFile(`Keepsong/${fileName}`));
}

/** Returns the paths, relative to ios/, of the files in the build phase of type `phaseType`. */
function listPhaseFiles(phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.map(({value: buildFileId}) => {
    const {fileRef} = objects.PBXBuildFile[buildFileId];
    return objects.PBXFileReference[fileRef].path.replaceAll('"', '');
  });
}

test('the target compiles every Swift and Objective-C file', () => {
  const expectedPaths = readdirSync('ios/Keepsong', {recursive: true})
    .filter(fileName => /\.(swift|m)$/.test(fileName))
    .map(fileName => `Keepsong/${fileName}`);

  expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    expect.arrayContaining(expectedPaths),
  );
});

test('every resource of the target exists', () => {
  const missingPaths = listPhaseFiles('PBXResourcesBuildPhase').filter(
    filePath => !existsSync(path.join('ios', filePath)),
  );

  expect(missingPaths).toEqual([]);
});

test("the theme's fonts are bundled and registered", () => {
  const fileNames = listPhaseFiles('PBXResourcesBuildPhase')
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath))
    .sort();
  const fontNames = fileNames.map(fileName =>
    path.parse(fileName).name.replace(/_\d+/, '-'),
  );

  expect(info.UIAppFonts).toEqual(fileNames);
  expect(fontNames).toEqual(Object.values(fonts).sort());
});

test('release builds allow HTTPS only', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('the app may play audio in the background and ask for photos', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['audio'],
    NSPhotoLibraryUsageDescription: expect.stringContaining('cover'),
  });
});

// App Store Connect refuses a binary that links a camera API without it, even if it is never called.
test("the photo picker's camera code has a purpose string", () => {
  expect(info.NSCameraUsageDescription).toContain('cover');
});

test('the app is entitled to push and Sign in with Apple', () => {
  expect(Object.keys(readPlist('Keepsong.entitlements'))).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
  ]);
});

test('the privacy manifest is bundled and declares no tracking', () => {
  expect(listPhaseFiles('PBXResourcesBuildPhase')).toContain(
    'Keepsong/PrivacyInfo.xcprivacy',
  );
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

test("the scene delegate is one of Expo's classes", () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  expect(
    readFile(
      '../node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    ),
  ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
});

test('the app delegate starts the component that the entry points register', () => {
  expect(readFile('Keepsong/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${appName}"`,
  );
});

test.each([
  'Keepsong/LaunchScreen.storyboard',
  'Keepsong.xcodeproj/xcshareddata/xcschemes/Keepsong.xcscheme',
])('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readFile(filePath))).toBe(true);
});
