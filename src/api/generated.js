// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
/* eslint-disable no-control-regex */

import * as z from 'zod';

export const zId = z
  .string()
  .regex(/^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/);

export const zTimestamp = z.iso
  .datetime({ offset: true })
  .regex(
    /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/,
  );

/**
 * A Timestamp as the server returns it, in UTC with milliseconds.
 */
export const zUtcTimestamp = z.iso.datetime({ offset: true });

export const zCalendarDate = z.iso.date().regex(/^[12]\d{3}-/);

export const zMonthDay = z
  .string()
  .regex(
    /^((0[1-9]|1[0-2])-(0[1-9]|[12]\d)|(0[13-9]|1[0-2])-30|(0[13578]|1[02])-31)$/,
  );

export const zPhotoKey = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_.-]{0,127}$/);

/**
 * Case and surrounding spaces are ignored.
 */
export const zEmailAddress = z
  .string()
  .max(254)
  .regex(
    /^\s*[\w!#$%&'*+=?^{|}~-]+(\.[\w!#$%&'*+=?^{|}~-]+)*@([A-Za-z0-9]([A-Za-z0-9-]{0,61}[A-Za-z0-9])?\.)+[A-Za-z][A-Za-z0-9-]{0,61}[A-Za-z0-9]\s*$/,
  );

export const zSignInCode = z.string().regex(/^\d{6}$/);

export const zShortText = z
  .string()
  .max(80)
  .regex(/^[^\x00]*$/)
  .nullable();

export const zLongText = z
  .string()
  .max(2000)
  .regex(/^[^\x00]*$/)
  .nullable();

export const zLengthMm = z.int().gte(0).lte(5000).nullable();

export const zTemperatureC = z.number().gte(-20).lte(60).nullable();

export const zMonths = z.array(z.int().gte(1).lte(12)).max(12);

export const zSowingMethod = z.enum(['indoor', 'outdoor']);

/**
 * Weeks from the frost date; negative is before it.
 */
export const zWeekOffset = z.int().gte(-52).lte(52);

export const zFrostWindow = z.object({
  method: zSowingMethod,
  frostDateType: z.enum(['lastFrost', 'firstFrost']),
  startWeekOffset: zWeekOffset,
  endWeekOffset: zWeekOffset,
});

/**
 * The edit time of each edited field. Without this map, every field counts as edited at `updatedAt`. The unlisted fields of a new row are stored without an edit time, so any edit replaces them.
 */
export const zFieldUpdatedAt = z.record(z.string(), zTimestamp);

/**
 * `germTempMinC` must not exceed `germTempMaxC`.
 */
export const zPacketFields = z.object({
  name: z
    .string()
    .min(1)
    .max(80)
    .regex(/^\s*[^\s\x00][^\x00]*$/),
  variety: zShortText.optional(),
  type: z.enum(['vegetable', 'herb', 'flower', 'other']),
  brand: zShortText.optional(),
  sowIndoorMonths: zMonths.optional(),
  sowOutdoorMonths: zMonths.optional(),
  harvestMonths: zMonths.optional(),
  frostWindows: z.array(zFrostWindow).max(8).optional(),
  depthMm: zLengthMm.optional(),
  plantSpacingMm: zLengthMm.optional(),
  rowSpacingMm: zLengthMm.optional(),
  germTempMinC: zTemperatureC.optional(),
  germTempMaxC: zTemperatureC.optional(),
  daysToGerminate: z.int().gte(0).lte(730).nullish(),
  bestBefore: zCalendarDate.nullish(),
  packedYear: z.int().gte(1900).lte(2200).nullish(),
  germinationRatePercent: z.number().gte(0).lte(100).nullish(),
  germinationTestDate: zCalendarDate.nullish(),
  quantityNote: zShortText.optional(),
  storageLocation: zShortText.optional(),
  status: z.enum(['inStock', 'usedUp']),
  notes: zLongText.optional(),
  frontPhotoKey: zPhotoKey.nullish(),
  backPhotoKey: zPhotoKey.nullish(),
  rawScanText: z
    .string()
    .max(10000)
    .regex(/^[^\x00]*$/)
    .nullish(),
});

export const zPacketWrite = zPacketFields.and(
  z.object({
    createdAt: zTimestamp.optional(),
    updatedAt: zTimestamp,
    fieldUpdatedAt: zFieldUpdatedAt.optional(),
  }),
);

/**
 * Every field is present; an absent value is null or an empty list.
 */
export const zPacket = zPacketFields.and(
  z.object({
    id: zId,
    userId: zId,
    createdAt: zUtcTimestamp,
    updatedAt: zUtcTimestamp,
  }),
);

export const zPlanFields = z.object({
  packetId: zId,
  date: zCalendarDate,
  method: zSowingMethod,
  quantity: zShortText.optional(),
  note: zLongText.optional(),
  status: z.enum(['planned', 'done', 'skipped']),
  seriesId: zId.nullish(),
});

export const zPlanWrite = zPlanFields.and(
  z.object({
    updatedAt: zTimestamp,
    fieldUpdatedAt: zFieldUpdatedAt.optional(),
  }),
);

/**
 * Every field is present; an absent value is null.
 */
export const zPlan = zPlanFields.and(
  z.object({
    id: zId,
    userId: zId,
    updatedAt: zUtcTimestamp,
  }),
);

export const zSettingsFields = z.object({
  units: z.enum(['metric', 'imperial']),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  timezone: z
    .string()
    .min(1)
    .max(64)
    .regex(/^[^\x00]*$/),
  lastFrostDate: zMonthDay.nullish(),
  firstFrostDate: zMonthDay.nullish(),
});

/**
 * Without `updatedAt`, the write counts as the latest edit.
 */
export const zSettingsWrite = zSettingsFields.and(
  z.object({
    updatedAt: zTimestamp.optional(),
    fieldUpdatedAt: zFieldUpdatedAt.optional(),
  }),
);

/**
 * Every field is present; an absent value is null.
 */
export const zSettings = zSettingsFields.and(
  z.object({
    userId: zId,
    updatedAt: zUtcTimestamp,
  }),
);

export const zTombstone = z.object({
  type: z.enum(['packet', 'plan']),
  id: zId,
});

export const zSyncPage = z.object({
  packets: z.array(zPacket),
  plans: z.array(zPlan),
  settings: zSettings.nullable(),
  tombstones: z.array(zTombstone),
  cursor: zUtcTimestamp,
  hasMore: z.boolean(),
});

/**
 * A packet or plan needs `id`. A put needs `row`, its PUT body.
 */
export const zChange = z.object({
  type: z.enum(['packet', 'plan', 'settings']),
  id: zId.optional(),
  operation: z.enum(['put', 'delete']),
  row: z.record(z.string(), z.unknown()).optional(),
});

export const zChangeBatch = z.object({
  changes: z.array(z.unknown()).max(500),
});

export const zCodeRequest = z.object({
  email: zEmailAddress,
  language: z.string().max(35).optional(),
});

export const zCodeVerification = z.object({
  email: zEmailAddress,
  code: zSignInCode,
});

export const zRefreshRequest = z.object({
  refreshToken: z.string().min(1).max(1024),
});

export const zTokenPair = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const zProblemCode = z.enum([
  'malformed_request',
  'invalid_access_token',
  'invalid_refresh_token',
  'invalid_code',
  'not_found',
  'method_not_allowed',
  'deleted',
  'body_too_large',
  'unsupported_media_type',
  'validation_failed',
  'unknown_packet',
  'packet_limit_reached',
  'plan_limit_reached',
  'media_limit_reached',
  'invalid_photo',
  'photo_pixel_limit_exceeded',
  'rate_limited',
  'internal_error',
  'mail_unavailable',
  'database_unavailable',
]);

/**
 * 200 carries `row`; 410 carries `code`; 422 carries `code` and `fields`.
 */
export const zChangeResult = z.object({
  status: z.union([
    z.literal(200),
    z.literal(204),
    z.literal(410),
    z.literal(422),
  ]),
  row: z.union([zPacket, zPlan, zSettings]).optional(),
  code: zProblemCode.optional(),
  fields: z.array(z.string()).optional(),
});

export const zChangeBatchResult = z.object({
  results: z.array(zChangeResult),
});

export const zProblem = z.object({
  status: z.int(),
  code: zProblemCode,
  title: z.string(),
  detail: z.string().optional(),
  fields: z.array(z.string()).optional(),
});

/** @typedef {z.infer<typeof zId>} Id */
/** @typedef {z.infer<typeof zTimestamp>} Timestamp */
/** @typedef {z.infer<typeof zUtcTimestamp>} UtcTimestamp */
/** @typedef {z.infer<typeof zCalendarDate>} CalendarDate */
/** @typedef {z.infer<typeof zMonthDay>} MonthDay */
/** @typedef {z.infer<typeof zPhotoKey>} PhotoKey */
/** @typedef {z.infer<typeof zEmailAddress>} EmailAddress */
/** @typedef {z.infer<typeof zSignInCode>} SignInCode */
/** @typedef {z.infer<typeof zShortText>} ShortText */
/** @typedef {z.infer<typeof zLongText>} LongText */
/** @typedef {z.infer<typeof zLengthMm>} LengthMm */
/** @typedef {z.infer<typeof zTemperatureC>} TemperatureC */
/** @typedef {z.infer<typeof zMonths>} Months */
/** @typedef {z.infer<typeof zSowingMethod>} SowingMethod */
/** @typedef {z.infer<typeof zWeekOffset>} WeekOffset */
/** @typedef {z.infer<typeof zFrostWindow>} FrostWindow */
/** @typedef {z.infer<typeof zFieldUpdatedAt>} FieldUpdatedAt */
/** @typedef {z.infer<typeof zPacketFields>} PacketFields */
/** @typedef {z.infer<typeof zPacketWrite>} PacketWrite */
/** @typedef {z.infer<typeof zPacket>} Packet */
/** @typedef {z.infer<typeof zPlanFields>} PlanFields */
/** @typedef {z.infer<typeof zPlanWrite>} PlanWrite */
/** @typedef {z.infer<typeof zPlan>} Plan */
/** @typedef {z.infer<typeof zSettingsFields>} SettingsFields */
/** @typedef {z.infer<typeof zSettingsWrite>} SettingsWrite */
/** @typedef {z.infer<typeof zSettings>} Settings */
/** @typedef {z.infer<typeof zTombstone>} Tombstone */
/** @typedef {z.infer<typeof zSyncPage>} SyncPage */
/** @typedef {z.infer<typeof zChange>} Change */
/** @typedef {z.infer<typeof zChangeBatch>} ChangeBatch */
/** @typedef {z.infer<typeof zChangeResult>} ChangeResult */
/** @typedef {z.infer<typeof zChangeBatchResult>} ChangeBatchResult */
/** @typedef {z.infer<typeof zCodeRequest>} CodeRequest */
/** @typedef {z.infer<typeof zCodeVerification>} CodeVerification */
/** @typedef {z.infer<typeof zRefreshRequest>} RefreshRequest */
/** @typedef {z.infer<typeof zTokenPair>} TokenPair */
/** @typedef {z.infer<typeof zProblemCode>} ProblemCode */
/** @typedef {z.infer<typeof zProblem>} Problem */
