import { countryCode } from '@runut/domain/place/countries';
import { containerNo } from '@runut/domain/shipment/container';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Rules that are written as code, where zod cannot read them. */
const IN_WORDS = new Map<unknown, JsonSchema>([
  [containerNo, { pattern: '^[A-Z]{4}\\d{7}$', description: 'ISO 6346, such as CSQU3054383.' }],
  [countryCode, { pattern: '^[A-Z]{2}$', description: 'ISO 3166-1 alpha-2, such as CN.' }],
]);

function polish({ zodSchema, jsonSchema }: { zodSchema: unknown; jsonSchema: JsonSchema }): void {
  Object.assign(jsonSchema, IN_WORDS.get(zodSchema));
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

/** Turns zod schemas into JSON Schema, and gathers those with an id as the document's components. */
export function schemaWriter() {
  const components: Record<string, JsonSchema> = {};

  // As input, an object allows further fields, which leaves a reply room to grow.
  function write(schema: z.ZodType, io: 'input' | 'output' = 'input'): JsonSchema {
    const alone = z.toJSONSchema(schema, { io, override: polish });
    const moved = JSON.stringify(alone).replaceAll('#/$defs/', '#/components/schemas/');
    const { $schema: _dialect, $defs, ...written } = JSON.parse(moved) as JsonSchema;
    Object.assign(components, $defs);
    return written;
  }

  return { components, write };
}

export type WriteSchema = ReturnType<typeof schemaWriter>['write'];
