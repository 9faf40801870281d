import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Turns zod schemas into JSON Schema, and gathers those with an id as the document's components. */
export function schemaWriter() {
  const components: Record<string, JsonSchema> = {};

  function write(schema: z.ZodType): JsonSchema {
    // As input, an object allows further fields, which leaves a reply room to grow.
    const text = JSON.stringify(z.toJSONSchema(schema, { io: 'input' }));
    const moved = text.replaceAll('#/$defs/', '#/components/schemas/');
    const { $schema: _dialect, $defs, ...written } = JSON.parse(moved) as JsonSchema;
    Object.assign(components, $defs);
    return written;
  }

  return { components, write };
}

export type WriteSchema = ReturnType<typeof schemaWriter>['write'];
