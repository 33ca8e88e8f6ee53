import { z } from 'zod';

import indexFile from '@/firestore.indexes.json';

const name = z.string();
const queryScope = z.enum(['COLLECTION', 'COLLECTION_GROUP']);

const orderedOrContained = (shape) =>
  z.union([
    z.strictObject({ ...shape, order: z.enum(['ASCENDING', 'DESCENDING']) }),
    z.strictObject({ ...shape, arrayConfig: z.literal('CONTAINS') }),
  ]);

const composite = z.strictObject({
  collectionGroup: name,
  queryScope,
  fields: z.array(orderedOrContained({ fieldPath: name })).min(2),
});

const override = z.strictObject({
  collectionGroup: name,
  fieldPath: name,
  ttl: z.boolean().optional(),
  indexes: z.array(orderedOrContained({ queryScope })),
});

// The emulator never reads the file, so only a deployment would stumble over it.
test('firestore.indexes.json has the shape that Firebase deploys', () => {
  const deployable = z.object({ indexes: z.array(composite), fieldOverrides: z.array(override) });
  expect(deployable.safeParse(indexFile).error?.issues).toBeUndefined();
});
