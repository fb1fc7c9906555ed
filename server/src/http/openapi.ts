import type { SwaggerOptions } from '@fastify/swagger';
import {
  documentFieldsSchema,
  errorBodySchema,
  LIMITS,
  photoFieldsSchema,
  pushChangeSchema,
  pushEnvelopeSchema,
  RECORD_SCHEMAS,
} from '@swardline/core';
import type { FastifySchema } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

const schemaRegistry = z.registry<{ id?: string }>();
for (const [id, schema] of Object.entries({ ...RECORD_SCHEMAS, error: errorBodySchema })) {
  schemaRegistry.add(schema, { id });
}

function describeUpload(fieldsSchema: z.ZodObject): FastifySchema {
  return {
    consumes: ['multipart/form-data'],
    body: z.object({ ...fieldsSchema.shape, file: z.file() }),
  };
}

const changeSchema = pushChangeSchema.extend({ record: z.union(Object.values(RECORD_SCHEMAS)) });

/** Bodies that Fastify must not validate, because the handler reads them part by part. */
const HANDLER_VALIDATED_BODIES: Record<string, FastifySchema> = {
  '/sync/push': {
    body: pushEnvelopeSchema.extend({ changes: z.array(changeSchema).max(LIMITS.pushChangeCount) }),
  },
  '/photos': describeUpload(photoFieldsSchema),
  '/projects/:id/documents': describeUpload(documentFieldsSchema),
};

/** The response of a route that declares no response schema. */
const FILE_RESPONSE = {
  200: { description: 'The file', content: { '*/*': { schema: z.file() } } },
};

const convertZodSchemas = createJsonSchemaTransform({ schemaRegistry });

export const OPENAPI_OPTIONS: SwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Swardline API', version: '1.0.0' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  },
  transform: ({ schema, ...route }) => {
    const response = { ...(schema.response ?? FILE_RESPONSE), default: errorBodySchema };
    return convertZodSchemas({
      ...route,
      schema: { ...schema, ...HANDLER_VALIDATED_BODIES[route.url], response },
    });
  },
  transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
};
