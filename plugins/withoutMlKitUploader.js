const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT = 'com.google.android.datatransport.runtime';
const UPLOADER = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/** ML Kit has no switch for its metrics. Its transport drops them when it finds no backend. */
module.exports = function withoutMlKitUploader(config) {
  return withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, names] of Object.entries(UPLOADER)) {
      const others = (application[tag] ?? []).filter(
        ({ $ }) => !$['android:name'].startsWith(TRANSPORT),
      );
      const removals = names.map((name) => ({
        $: { 'android:name': `${TRANSPORT}.${name}`, 'tools:node': 'remove' },
      }));
      application[tag] = [...others, ...removals];
    }
    return mod;
  });
};
