import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { OFFLINE } from './expo';

interface Expected {
  has: RegExp[];
  lacks: RegExp[];
}

const ENTRIES = [
  { name: 'development', root: 'dev', suffix: '' },
  { name: 'production', root: '.', suffix: ':release' },
];

const removed = (name: string): RegExp => new RegExp(`\\.${name}"[^>]*tools:node="remove"`);
const asksFor = (name: string): RegExp =>
  new RegExp(`permission\\.${name}"(?![^>]*tools:node="remove")`);

const ON_BOTH = [/"expo-camera"/, /"expo-sqlite"/, /"react-native-ble-plx"/];
const ML_KIT = /"@react-native-ml-kit\/text-recognition"/;
const VISION = /"expo-text-extractor"/;

const PLATFORMS = {
  android: {
    file: 'app/src/main/AndroidManifest.xml',
    settings: {
      has: [
        ...['CAMERA', 'INTERNET', 'BLUETOOTH_CONNECT'].map(asksFor),
        /BLUETOOTH_SCAN"[^>]*"neverForLocation"/,
        /android:allowBackup="false"/,
        ...['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(removed),
        removed('TransportBackendDiscovery'),
        removed('JobInfoSchedulerService'),
        removed('AlarmManagerSchedulerBroadcastReceiver'),
      ],
      lacks: [asksFor('SYSTEM_ALERT_WINDOW'), /_LOCATION"(?![^>]*maxSdkVersion="30")/],
    },
    expoPlatform: 'android',
    modules: { has: [...ON_BOTH, ML_KIT], lacks: [VISION] },
  },
  ios: {
    file: 'Treadmark/Info.plist',
    settings: {
      has: [
        ...['Camera', 'PhotoLibrary', 'BluetoothAlways'].map(
          (use) => new RegExp(`NS${use}UsageDescription</key>\\s*<string>Treadmark `),
        ),
        /UIApplicationSceneManifest/,
      ],
      lacks: [/NSMicrophone/, /NSLocation/, /UIBackgroundModes/],
    },
    expoPlatform: 'apple',
    modules: { has: [...ON_BOTH, VISION], lacks: [ML_KIT] },
  },
};

function run(cwd: string, command: string, ...args: string[]): string {
  const env = { ...process.env, ...OFFLINE, CI: '1' };
  return execFileSync(command, args, { cwd, env, encoding: 'utf8' });
}

function check(what: string, text: string, { has, lacks }: Expected): void {
  const problems = [
    ...has.filter((pattern) => !pattern.test(text)).map((pattern) => `lacks ${pattern}`),
    ...lacks.filter((pattern) => pattern.test(text)).map((pattern) => `has ${pattern}`),
  ];
  if (problems.length > 0) throw new Error(`${what} ${problems.join(', and ')}.`);
}

/** Runs the first step of each phone script, which needs no SDK, and checks what it makes. */
function buildProjects(): void {
  for (const { name, root, suffix } of ENTRIES) {
    const packageJson = (): string => readFileSync(join(root, 'package.json'), 'utf8');
    const before = packageJson();
    // Gradle and CocoaPods ask the same two questions.
    const linked = (question: string, platform: string): string =>
      run(root, 'expo-modules-autolinking', question, '--platform', platform, '--json');

    for (const [platform, { file, settings, expoPlatform, modules }] of Object.entries(PLATFORMS)) {
      const project = join(root, platform);
      const wasThere = existsSync(project);
      try {
        run(root, 'npm', 'run', `pre${platform}${suffix}`);
        if (packageJson() !== before) throw new Error(`Prebuild rewrote ${root}/package.json.`);
        check(join(project, file), readFileSync(join(project, file), 'utf8'), settings);
        const list = linked('resolve', expoPlatform) + linked('react-native-config', platform);
        check(`The list of native modules for ${project}`, list, modules);
      } finally {
        if (!wasThere) rmSync(project, { recursive: true, force: true });
      }
      console.log(`${platform}, ${name}: permissions and native modules are as expected`);
    }
  }
}

buildProjects();
