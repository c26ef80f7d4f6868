import {z} from 'zod';
import {SHOPS} from '../../src/data/shops';
import {
  AXES,
  FAMILIES,
  REGIONS,
  SEASONS,
  STYLES,
} from '../../src/data/taxonomy';

const HEX_COLOR_SCHEMA = z.string().regex(/^#[0-9A-F]{6}$/);

function createSetSchema(itemSchema) {
  return z
    .array(itemSchema)
    .min(1)
    .refine(items => new Set(items).size === items.length, 'Duplicate item');
}

// The default enum message would list every allowed value, hundreds for notes.
function createReferenceSchema(names, sourcePath) {
  return z.enum(names, {
    error: ({input}) => `"${input}" is not in ${sourcePath}`,
  });
}

function createRecordSchema(noteNames, houses) {
  const tierSchema = createSetSchema(
    createReferenceSchema(noteNames, 'catalog/lexicon'),
  );
  return z
    .strictObject({
      id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)+$/),
      name: z.string().min(1),
      house: createReferenceSchema(houses, 'catalog/houseShops.json'),
      year: z.int().min(1700).optional(),
      region: z.enum(REGIONS),
      style: z.enum(STYLES),
      color: HEX_COLOR_SCHEMA.optional(),
      families: createSetSchema(z.enum(FAMILIES)).min(2).max(4),
      season: createSetSchema(z.enum(SEASONS)),
      priceMin: z.int().positive(),
      priceMax: z.int(),
      topNotes: tierSchema,
      heartNotes: tierSchema,
      baseNotes: tierSchema,
    })
    .refine(
      ({priceMin, priceMax}) => priceMin < priceMax,
      'priceMin must be less than priceMax',
    );
}

function createNoteGroupSchema(noteNames) {
  return z.strictObject({
    id: z.string().min(1),
    family: z.enum(FAMILIES),
    strength: z.number().positive(),
    vibe: z.record(z.enum(AXES), z.number().min(0).max(1)),
    colors: createSetSchema(HEX_COLOR_SCHEMA),
    notes: z.array(
      z.strictObject({
        name: z.string().min(1),
        description: z.string().endsWith('.'),
        variantOf: createReferenceSchema(
          noteNames,
          'catalog/lexicon',
        ).optional(),
      }),
    ),
  });
}

function findSchemaErrors(items, schema) {
  return items.flatMap(item =>
    (schema.safeParse(item).error?.issues ?? []).map(
      issue => `${[item.id, ...issue.path].join('.')}: ${issue.message}`,
    ),
  );
}

function findDuplicateErrors(fieldName, values) {
  return values
    .filter((value, index) => values.indexOf(value) !== index)
    .map(value => `Duplicate ${fieldName}: ${value}`);
}

// A chain of variants that is longer than the lexicon has a cycle.
function findVariantCycleErrors(notes) {
  const parentNames = new Map(notes.map(note => [note.name, note.variantOf]));
  return notes
    .filter(({name}) => {
      let ancestorName = name;
      for (let depth = 0; ancestorName && depth < notes.length; depth++) {
        ancestorName = parentNames.get(ancestorName);
      }
      return ancestorName !== undefined;
    })
    .map(({name}) => `${name}: variantOf forms a cycle`);
}

/** Throws one error that lists every invalid record and note group. */
export function validateSources({records, noteGroups, shopIdsByHouse}) {
  const notes = noteGroups.flatMap(group => group.notes);
  const noteNames = notes.map(note => note.name);
  const houses = Object.entries(shopIdsByHouse).map(([id, shopIds]) => ({
    id,
    shopIds,
  }));
  const houseSchema = z.object({
    shopIds: createSetSchema(z.enum(Object.keys(SHOPS)))
      .min(2)
      .max(3),
  });
  const errors = [
    ...findSchemaErrors(
      records,
      createRecordSchema(noteNames, Object.keys(shopIdsByHouse)),
    ),
    ...findSchemaErrors(noteGroups, createNoteGroupSchema(noteNames)),
    ...findSchemaErrors(houses, houseSchema),
    ...findDuplicateErrors(
      'id',
      records.map(record => record.id),
    ),
    ...findDuplicateErrors(
      'name and house',
      records.map(({name, house}) => `${name}, ${house}`),
    ),
    ...findDuplicateErrors(
      'note group',
      noteGroups.map(group => group.id),
    ),
    ...findVariantCycleErrors(notes),
    ...findDuplicateErrors('note', noteNames),
  ];
  if (errors.length > 0) {
    throw new Error(`Invalid catalog sources:\n${errors.join('\n')}`);
  }
}
