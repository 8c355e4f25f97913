import {
  type Call,
  type CallName,
  callPath,
  calls,
  errorBody,
  event,
  type ServerErrorCode,
  serverErrors,
} from '@nudge/protocol';
import * as z from 'zod';

const ANY_CALL: ServerErrorCode[] = ['invalid_input', 'too_large', 'rate_limited', 'overloaded', 'unavailable'];
const ANY_DEVICE_CALL: ServerErrorCode[] = ['unauthorized', 'device_revoked', 'device_unknown', 'suspended'];

const SECURITY: Record<Call['auth'], object[]> = {
  none: [],
  device: [{ accessToken: [] }],
  receipts: [{ accessToken: [] }, { receiptToken: [] }],
};

function jsonSchema(schema: z.ZodType): object {
  // The input side leaves objects open, as readers do.
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io: 'input' });
  return described;
}

const asJson = (schema: object): object => ({ content: { 'application/json': { schema } } });

function operation(name: string, call: Call): object {
  const codes = new Set([...call.errors, ...(call.auth === 'none' ? [] : ANY_DEVICE_CALL), ...ANY_CALL]);
  const refusals = [...Map.groupBy(codes, (code) => serverErrors[code][0])].map(([status, group]) => [
    status,
    { description: group.map((code) => `\`${code}\``).join(', '), ...asJson({ $ref: '#/components/schemas/Refusal' }) },
  ]);
  return {
    operationId: name,
    summary: call.summary,
    security: SECURITY[call.auth],
    requestBody: { required: true, ...asJson(jsonSchema(call.input)) },
    responses: { 200: { description: 'Done.', ...asJson(jsonSchema(call.output)) }, ...Object.fromEntries(refusals) },
  };
}

export function openApiDocument(version: string): object {
  const bearer = { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' };
  return {
    openapi: '3.1.0',
    info: { title: 'Urgent Nudge', version },
    paths: Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [callPath(name as CallName), { post: operation(name, call) }]),
    ),
    components: {
      schemas: { Refusal: jsonSchema(z.object({ error: errorBody })), Event: jsonSchema(event) },
      securitySchemes: { accessToken: bearer, receiptToken: bearer },
    },
  };
}
