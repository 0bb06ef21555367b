import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import { name as componentName, displayName } from '../../app.json';
import { dependencies, version } from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const REPEATED_TAGS = ['uses-permission', 'uses-feature', 'include', 'path'];

function readXml(path) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tagName, _path, _isLeaf, isAttribute) =>
      !isAttribute && REPEATED_TAGS.includes(tagName),
  }).parse(readFileSync(path, 'utf8'));
}

const readResource = (path) => readXml(`${MAIN_DIRECTORY}/res/${path}.xml`);
const getIncludedPaths = (rules) => rules.include.map(({ domain, path }) => `${domain}:${path}`);
const { manifest } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const gradleScript = readFileSync('android/app/build.gradle', 'utf8');

describe('permissions', () => {
  test('the manifest merged with those of the libraries has only the used ones', () => {
    const libraryEntries = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => readXml(path).manifest['uses-permission'] ?? []);
    const mergedNames = new Set(libraryEntries.map(({ name }) => name));
    for (const { name, node } of manifest['uses-permission']) {
      if (node === 'remove') mergedNames.delete(name);
      else mergedNames.add(name);
    }

    expect([...mergedNames].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('external storage is limited to Android 9 and earlier', () => {
    expect(manifest['uses-permission']).toContainEqual({
      name: 'android.permission.WRITE_EXTERNAL_STORAGE',
      maxSdkVersion: '28',
    });
  });

  test('a phone without a camera can install the app', () => {
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.camera',
      required: 'false',
    });
  });
});

describe('backup', () => {
  const RECORD_PATHS = ['file:mmkv/primary', 'file:mmkv/primary.crc'];
  const extractionRules = readResource('xml/data_extraction_rules')['data-extraction-rules'];

  test('is enabled, with both kinds of rules', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'true',
      dataExtractionRules: '@xml/data_extraction_rules',
      fullBackupContent: '@xml/backup_rules',
    });
  });

  test('the cloud holds the records only', () => {
    expect(getIncludedPaths(extractionRules['cloud-backup'])).toEqual(RECORD_PATHS);
  });

  test('a device transfer holds the attachments too', () => {
    expect(getIncludedPaths(extractionRules['device-transfer'])).toEqual([
      ...RECORD_PATHS,
      'file:attachments',
    ]);
  });

  test.each(['xml', 'xml-v28'])('the cloud holds the records only under the %s rules', (name) => {
    const { include } = readResource(`${name}/backup_rules`)['full-backup-content'];
    const cloudRules = include.filter((rule) => rule.requireFlags !== 'deviceToDeviceTransfer');

    expect(getIncludedPaths({ include: cloudRules })).toEqual(RECORD_PATHS);
  });
});

describe('identity', () => {
  test('the application has the display name of app.json', () => {
    expect(readResource('values/strings').resources.string).toContainEqual({
      name: 'app_name',
      '#text': displayName,
    });
  });

  test('the activity renders the registered component', () => {
    const path = `${MAIN_DIRECTORY}/java/app/teamworkflowplanner/MainActivity.kt`;

    expect(readFileSync(path, 'utf8')).toContain(`String = "${componentName}"`);
  });

  test('the version is that of package.json', () => {
    expect(gradleScript).toContain(`versionName "${version}"`);
  });

  test.each(['ic_launcher_foreground', 'ic_notification'])('%s draws assets/icon.svg', (name) => {
    const drawablePaths = readResource(`drawable/${name}`).vector.group.path;

    expect(drawablePaths.map(({ pathData }) => pathData)).toEqual(
      readXml('assets/icon.svg').svg.path.map(({ d }) => d),
    );
  });
});

test('a phone stays in portrait, as on iOS', () => {
  expect(manifest.application.activity.screenOrientation).toBe('portrait');
});

test('a release build is not signed with the debug key', () => {
  const [, releaseBuildType] = gradleScript.match(/buildTypes \{.*?release \{(.*?)\n {8}\}/s);

  expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});
