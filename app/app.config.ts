import type { ConfigContext, ExpoConfig } from 'expo/config';
import { createExpoConfig } from './config/expo';

export default function config({ projectRoot }: ConfigContext): ExpoConfig {
  const address = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https:\/\/[^\s?#]+$/i.test(address) || !URL.canParse(address)) {
    throw new Error(
      `A release needs EXPO_PUBLIC_API_URL, the https address of your Apricate server, such as https://api.example.com. It is ${address ? `"${address}"` : 'not set'}.`,
    );
  }
  return createExpoConfig({ projectRoot, name: 'Apricate', id: 'app.apricate' });
}
