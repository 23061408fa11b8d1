import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { runExpoTool } from './runExpoTool';
import { PROJECT_ROOT, readProjectFile } from './sourceFiles';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'com.android.vending.BILLING',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function listLibraryManifestPaths(): string[] {
  const options = ['--platform', 'android', '--json'];
  const { modules }: ExpoModules = JSON.parse(runExpoTool('autolinking', ['resolve', ...options]));
  const { dependencies }: ReactNativeModules = JSON.parse(
    runExpoTool('autolinking', ['react-native-config', ...options]),
  );
  return [
    path.join(PROJECT_ROOT, 'node_modules/react-native/ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
}

async function readManifest(manifestPath: string): Promise<Manifest> {
  const { manifest } = await XML.parseXMLAsync(readProjectFile(manifestPath));
  return manifest as Manifest;
}

/** Applies the manifest merger's rule: the union of all requests, minus those marked `remove`. */
function mergePermissions(manifests: Manifest[]): string[] {
  const requests = manifests.flatMap((manifest) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(requests.map(({ $ }) => $['android:name']));
  for (const { $ } of requests) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function checkApplication(manifest: Manifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });
  assert.equal(application.$['android:allowBackup'], 'false', 'allowBackup must be false');
  assert.ok(application.$['android:dataExtractionRules'], 'dataExtractionRules must be set');

  const services = (application.service ?? []).map(({ $ }) => $ as Record<string, string>);
  assert.deepEqual(
    Object.fromEntries(
      services.map((service) => [
        service['android:name'],
        service['tools:node'] ?? service['android:permission'],
      ]),
    ),
    {
      'app.sotto.inputmethod.KeyboardService': 'android.permission.BIND_INPUT_METHOD',
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery': 'remove',
    },
  );

  const selectionActivity = application.activity?.find(
    ({ $ }) => $['android:name'] === 'app.sotto.inputmethod.SelectionActivity',
  );
  assert.deepEqual(
    selectionActivity?.['intent-filter']?.map(({ action }) => action?.[0]?.$['android:name']),
    ['android.intent.action.PROCESS_TEXT', 'android.intent.action.SEND'],
  );
}

/** Regenerates `android/`, and returns a summary of its manifest. */
export async function checkManifest(): Promise<string> {
  runExpoTool('cli', ['prebuild', '--platform', 'android', '--clean', '--no-install']);
  const appManifest = await readManifest(path.join('android/app', MANIFEST_PATH));
  checkApplication(appManifest);

  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest));
  const permissions = mergePermissions([appManifest, ...libraryManifests]);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
  assert.doesNotMatch(JSON.stringify(libraryManifests), /BIND_ACCESSIBILITY_SERVICE/);
  return `Permissions of the app and ${libraryManifests.length} libraries: ${permissions.join(', ')}`;
}
