import { existsSync, readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { name as componentName } from '../../app.json';
import { dependencies, version } from '../../package.json';

const APP_DIRECTORY = 'ios/TeamWorkflowPlanner';

const readText = (path) => readFileSync(path, 'utf8');
const infoPlist = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
const privacyManifest = plist.parse(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`));
const xcodeProject = xcode.project(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`).parseSync();
const podfile = readText('ios/Podfile');

/** The distinct values of a build setting across all configurations. */
function getBuildSettingValues(name) {
  const values = Object.values(xcodeProject.pbxXCBuildConfigurationSection())
    .flatMap((configuration) => configuration.buildSettings?.[name] ?? [])
    .map((value) => String(value).replaceAll('"', ''));
  return [...new Set(values)];
}

describe('permissions', () => {
  test('each used permission, and no other, has a usage sentence', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) => key.includes('UsageDesc'));
    const sentence = expect.stringMatching(/^[A-Z].{20,}\.$/);

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: sentence,
      NSMicrophoneUsageDescription: sentence,
      NSPhotoLibraryAddUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence,
    });
  });

  test('the Podfile compiles a handler for each permission that the app requests', () => {
    expect(podfile).toContain(
      "setup_permissions(['Camera', 'Microphone', 'Notifications', 'PhotoLibrary'])",
    );
  });
});

describe('privacy manifest', () => {
  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('gives a reason for the free-space check', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });

  test('is copied into the app', () => {
    const { files } = xcodeProject.pbxResourcesBuildPhaseObj();

    expect(files.map(({ comment }) => comment)).toContain('PrivacyInfo.xcprivacy in Resources');
  });
});

describe('deployment target', () => {
  const [, podfileTarget] = podfile.match(/^platform :ios, '([\d.]+)'/m);

  test('is the same in the Podfile and the project', () => {
    expect(getBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([podfileTarget]);
  });

  test('is the highest that any library requires', () => {
    const requiredTargets = Object.keys(dependencies)
      .flatMap((name) =>
        readdirSync(`node_modules/${name}`)
          .filter((fileName) => fileName.endsWith('.podspec'))
          .map((fileName) => readText(`node_modules/${name}/${fileName}`)),
      )
      .map((podspec) => podspec.match(/\bios(?:\.deployment_target)?\W+(\d+\.\d+)/)?.[1] ?? 0);

    expect(Number(podfileTarget)).toBe(Math.max(...requiredTargets.map(Number)));
  });
});

describe('identity', () => {
  test('the identifier is app.teamworkflowplanner', () => {
    expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.teamworkflowplanner']);
  });

  test('the version is that of package.json', () => {
    expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
  });

  test('the scene renders the registered component', () => {
    expect(readText(`${APP_DIRECTORY}/SceneDelegate.swift`)).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
    '%s has light and dark files',
    (name) => {
      const directory = `${APP_DIRECTORY}/Images.xcassets/${name}`;
      const { images } = JSON.parse(readText(`${directory}/Contents.json`));

      const appearances = images
        .filter(({ filename }) => existsSync(`${directory}/${filename}`))
        .map((image) => image.appearances?.[0].value ?? 'light');

      expect(appearances).toEqual(['light', 'dark']);
    },
  );
});
