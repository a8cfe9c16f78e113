import { createPhonePorts } from '@/services';
import { launch } from './launch';

// The real services are listed in src/services/index.ts. No release is built without this address.
launch(createPhonePorts(process.env.EXPO_PUBLIC_API_URL as string));
