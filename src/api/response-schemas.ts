import {
    analysisSchema,
    authResponseSchema,
    flagSchema,
    pairingSchema,
    sessionSetSchema,
    setSummarySchema,
    tagSchema,
    trainingSessionSchema,
    unconfirmedSetListSchema,
    userSchema,
    workoutSnapshotSchema,
} from '@solemap/core';
import * as z from 'zod';

/** Drops the items that do not match `itemSchema`. */
const createKnownItemsSchema = <Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> =>
    z
        .array(z.unknown())
        .default([])
        .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));

const flags = createKnownItemsSchema(flagSchema);
const repChanges = createKnownItemsSchema(sessionSetSchema.shape.repChanges.unwrap().element);

const setFields = {
    exercise: sessionSetSchema.shape.exercise.catch('other'),
    zoneSource: sessionSetSchema.shape.zoneSource.catch('estimated'),
};

const set = setSummarySchema.extend({ ...setFields, analysis: analysisSchema.extend({ flags }) });

const unconfirmedSet = unconfirmedSetListSchema.shape.sets.element.extend({
    exercise: setFields.exercise,
});

const session = trainingSessionSchema.extend({
    mode: trainingSessionSchema.shape.mode.catch('other'),
    sets: z.array(sessionSetSchema.extend({ ...setFields, flags, repChanges })),
});

const pairing = pairingSchema.extend({
    mode: pairingSchema.shape.mode.catch(null),
    exercise: pairingSchema.shape.exercise.catch(null),
    state: pairingSchema.shape.state.catch('ended'),
    endReason: pairingSchema.shape.endReason.catch(null),
});

const user = userSchema.extend({
    unit: userSchema.shape.unit.catch('kg'),
    focus: userSchema.shape.focus.catch(null),
});

/**
 * The contract's schemas, with a fallback for each enum that a newer server may extend. Unknown
 * fields are dropped, and a field that an older server or release lacks gets its default.
 */
export const responseSchemas = {
    set,
    sets: z.array(set),
    unconfirmedSets: z.array(unconfirmedSet),
    tags: z.array(tagSchema),
    session,
    sessions: z.array(session),
    pairing,
    workout: workoutSnapshotSchema.extend({
        pairing: pairing.nullable(),
        sessions: z.array(session),
    }),
    user,
    auth: authResponseSchema.extend({ user }),
};
