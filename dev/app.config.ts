import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

// The dev entry only serves JavaScript. Native builds, and so icons and plugins, use the root config.
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { output: 'single' },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};

export default config;
