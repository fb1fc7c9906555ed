import { z } from 'zod';

const environmentSchema = z
  .object({
    APP_VARIANT: z.enum(['development', 'release']).default('release'),
    API_URL: z.url({
      protocol: /^https?$/,
      error: 'API_URL must be the server address, such as https://swardline.example.com',
    }),
    GOOGLE_MAPS_ANDROID_KEY: z.string().trim().optional(),
    GOOGLE_MAPS_IOS_KEY: z.string().trim().optional(),
  })
  .refine(
    ({ APP_VARIANT, API_URL }) => APP_VARIANT === 'development' || /^https:/i.test(API_URL),
    'API_URL must use https unless APP_VARIANT is development',
  );

export function parseBuildSettings(environment: unknown) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid build settings in mobile/.env:\n${z.prettifyError(error)}`);
  return {
    isDevelopment: data.APP_VARIANT === 'development',
    apiUrl: data.API_URL.replace(/\/+$/, ''),
    androidMapsKey: data.GOOGLE_MAPS_ANDROID_KEY,
    iosMapsKey: data.GOOGLE_MAPS_IOS_KEY,
  };
}
