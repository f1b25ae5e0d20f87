/** Edits Android's manifest for expo-camera, whose QR scanner there is Google's ML Kit. */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Replaces any entry of that name, so that a second prebuild adds nothing. */
function declare(parent, tag, name, attributes) {
  const others = (parent[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
  parent[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
}

const removed = { 'tools:node': 'remove' };

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = ensureToolsAvailable(mod.modResults);
    const application = getMainApplicationOrThrow(mod.modResults);

    // ML Kit reports its use to Google, and has no switch. With no backend to find, its transport drops each report.
    const backends = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
    declare(application, 'service', backends, removed);
    // Would have Play services download a scanner screen that the app never opens.
    declare(application, 'meta-data', 'com.google.mlkit.vision.DEPENDENCIES', removed);
    // The camera permission implies both, and the store would hide the app from a device without them.
    for (const feature of ['android.hardware.camera', 'android.hardware.camera.autofocus'])
      declare(manifest, 'uses-feature', feature, { 'android:required': 'false' });
    return mod;
  });
