import { createExpoConfig } from '@apricate/app/config/expo';
import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function config({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    ...createExpoConfig({ projectRoot, name: 'Apricate Dev', id: 'app.apricate.dev' }),
    platforms: ['ios', 'android', 'web'],
  };
}
