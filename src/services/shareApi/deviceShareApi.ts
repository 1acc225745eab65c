import { createHttpShareApi } from './httpShareApi';
import type { ShareApi } from './shareApi';

/** The bundler inlines `EXPO_PUBLIC_SHARE_API_URL` at build time. */
export function createDeviceShareApi(): ShareApi {
  return createHttpShareApi(process.env.EXPO_PUBLIC_SHARE_API_URL as string | undefined);
}
