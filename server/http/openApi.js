import swagger from '@fastify/swagger';

import { PERMISSIONS } from '../../domain/index.js';
import { sendError } from './errors.js';

const DOCUMENT_HEADER = {
  info: { title: 'Wardlark API', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  security: [{ bearer: [] }],
};

const SUCCESS_RESPONSE = { description: 'Success', content: { '*/*': { schema: {} } } };

const ERROR_RESPONSE = {
  description: 'An error',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    details: { type: 'object' },
  },
};

const MULTIPART_REQUEST = {
  consumes: ['multipart/form-data'],
  body: {
    type: 'object',
    required: ['file'],
    properties: { file: { type: 'string', format: 'binary' } },
  },
};

// OpenAPI 3.0 allows neither our `normalize` keyword nor an empty `required`.
const omitUnsupportedKeyword = (key, value) =>
  key === 'normalize' || (key === 'required' && value.length === 0) ? undefined : value;

const describeRoute = ({ schema, url, route }) => {
  const { permission, status = 200, multipart } = route.config ?? {};
  return {
    url,
    schema: {
      ...JSON.parse(JSON.stringify(schema, omitUnsupportedKeyword)),
      ...(multipart && MULTIPART_REQUEST),
      description: PERMISSIONS[permission] && `Roles: ${PERMISSIONS[permission].join(', ')}`,
      response: { [status]: SUCCESS_RESPONSE, default: ERROR_RESPONSE },
    },
  };
};

/** Serves /openapi.json, which describes the routes that are registered after this call. */
export const registerOpenApi = async app => {
  await app.register(swagger, { openapi: DOCUMENT_HEADER, transform: describeRoute });
  app.get('/openapi.json', { schema: { hide: true }, errorHandler: sendError }, () =>
    app.swagger()
  );
};
