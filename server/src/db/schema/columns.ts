import { END_REASONS, EXERCISES, EXPORT_FORMATS, MODES, UNITS, ZONE_SOURCES } from '@solemap/core';
import { customType, pgEnum } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const unitEnum = pgEnum('unit', UNITS);
export const modeEnum = pgEnum('training_mode', MODES);
export const exerciseEnum = pgEnum('exercise', EXERCISES);
export const endReasonEnum = pgEnum('end_reason', END_REASONS);
export const exportFormatEnum = pgEnum('export_format', EXPORT_FORMATS);
export const zoneSourceEnum = pgEnum('zone_source', ZONE_SOURCES);
export const unconfirmedReasonEnum = pgEnum('unconfirmed_reason', [
    'other_pairing',
    'closed_pairing',
    'absent_phone',
]);
