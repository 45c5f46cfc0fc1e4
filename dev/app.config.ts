import { createAppConfig } from '@tableside/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  ...createAppConfig('../apps/mobile/assets'),
  name: 'Tableside Dev',
  platforms: ['ios', 'android', 'web'],
};

export default config;
