import { z } from 'zod';
import { loadSettings, optionalSettingsSchema } from '../server/settings.js';

const { PORT, EXPO_PORT } = loadSettings(
  z.object({
    PORT: optionalSettingsSchema.shape.PORT,
    EXPO_PORT: z.coerce.number('must be a port number').int().default(8081),
  }),
);

export const DEV_PORTS = { server: PORT, identityProvider: PORT + 1, expo: EXPO_PORT };
