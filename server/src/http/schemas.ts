import { idSchema } from '@swardline/core';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };
