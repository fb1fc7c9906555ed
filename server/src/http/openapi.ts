import type { SwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const OPENAPI_OPTIONS: SwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Swardline API', version: '1.0.0' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  },
  transform: jsonSchemaTransform,
};
