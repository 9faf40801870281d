import { z } from 'zod';

type Shape<Item> = { [Field in keyof Item]-?: z.ZodType<Item[Field]> };

/** Rules out a field that the type lacks, and one described more narrowly than the type has it. */
type Exactly<Item, Given extends Shape<Item>> = {
  [Field in keyof Given]: Field extends keyof Item
    ? [Item[Field]] extends [z.output<Given[Field]>]
      ? Given[Field]
      : never
    : never;
};

/** Describes a reply for the OpenAPI document. It compiles only while it says just what `Item` says. */
export const shapeOf =
  <Item>() =>
  <Given extends Shape<Item>>(shape: Given & Exactly<Item, Given>) =>
    z.object<Given>(shape);

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    items: z.array(item),
    nextCursor: z.string().nullable().describe('The `cursor` of the next page; null on the last.'),
  });
