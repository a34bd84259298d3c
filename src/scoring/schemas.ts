import {
  type AnyObject,
  boolean,
  mixed,
  type MixedSchema,
  number,
  object,
  type ObjectSchema,
  type ObjectShape,
  string,
} from 'yup';

import { playerNameSchema } from './playerName';
import { SCORE_TABLES } from './rowChanges';
import {
  FAIRWAY_RESULTS,
  type Game,
  GAME_STATUSES,
  GAME_TYPES,
  type GamePlayer,
  type Player,
  QWIXX_COLORS,
  type RowChange,
  type ScoreRowByTable,
  type ScoreTable,
  WIN_MODES,
  YAHTZEE_BOX_NAMES,
} from './types';

const MAX_ID_LENGTH = 64;
/** Bounds the raw text. The user-facing limits apply to the normalized text. */
const MAX_TEXT_LENGTH = 200;
/** The last millisecond of the year 9999. */
const MAX_TIMESTAMP = 253_402_300_799_999;

type StrictObjectSchema<Shape extends ObjectShape> = ReturnType<
  ReturnType<typeof object<AnyObject, Shape>>['required']
>;

/** Creates a schema for a required object, which coerces nothing and rejects unknown keys. */
export function createStrictObject<Shape extends ObjectShape>(
  shape: Shape,
): StrictObjectSchema<Shape> {
  return object(shape).noUnknown().strict().required();
}

/** Membership is the schema's type check, so `isType` covers it. */
function createEnum<Value extends string>(values: readonly Value[]): MixedSchema<Value> {
  return mixed((input): input is Value => values.includes(input)).required();
}

const integerSchema = number().integer().required();
export const idSchema = string().max(MAX_ID_LENGTH).required();
const timestampSchema = integerSchema.min(0).max(MAX_TIMESTAMP);
const colorSchema = string()
  .matches(/^#[0-9A-F]{6}$/i)
  .required();

export const playerSchema: ObjectSchema<Player> = createStrictObject({
  id: idSchema,
  name: playerNameSchema,
  color: colorSchema,
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export const gameSchema: ObjectSchema<Game> = createStrictObject({
  id: idSchema,
  type: createEnum(GAME_TYPES),
  title: string().max(MAX_TEXT_LENGTH).required(),
  status: createEnum(GAME_STATUSES),
  winMode: createEnum(WIN_MODES),
  target: integerSchema.nullable(),
  options: createStrictObject({
    entryThreshold: integerSchema.optional(),
    holeCount: integerSchema.optional(),
    firstHole: integerSchema.optional(),
    courseName: string().max(MAX_TEXT_LENGTH),
  }),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  sessionId: idSchema.nullable(),
});

export const gamePlayerSchema: ObjectSchema<GamePlayer> = createStrictObject({
  seat: integerSchema,
  playerId: idSchema.nullable(),
  displayName: playerNameSchema,
  color: colorSchema,
  finalScore: integerSchema.nullable(),
  rank: integerSchema.min(1).nullable(),
  isComplete: boolean().defined().nullable(),
});

const seatCountSchema = createStrictObject({ seat: integerSchema, count: integerSchema });

/** Shapes only: each game's `validateRows` checks the ranges, with user-facing messages. */
export const SCORE_ROW_SCHEMAS = {
  roundEntries: createStrictObject({
    seat: integerSchema,
    round: integerSchema,
    points: integerSchema,
    meta: createStrictObject({
      phaseDone: boolean(),
      unoWinner: boolean(),
      farkled: boolean(),
      startingScore: boolean(),
    }),
  }),
  yahtzeeBoxes: createStrictObject({
    seat: integerSchema,
    box: createEnum(YAHTZEE_BOX_NAMES),
    value: integerSchema,
  }),
  yahtzeeBonuses: seatCountSchema,
  qwixxMarks: createStrictObject({
    seat: integerSchema,
    row: createEnum(QWIXX_COLORS),
    number: integerSchema,
    locked: boolean().required(),
  }),
  qwixxPenalties: seatCountSchema,
  golfHoles: createStrictObject({ hole: integerSchema, par: integerSchema }),
  golfScores: createStrictObject({
    seat: integerSchema,
    hole: integerSchema,
    strokes: integerSchema.nullable(),
    putts: integerSchema.nullable(),
    fairway: createEnum(FAIRWAY_RESULTS),
    girOverride: boolean().defined().nullable(),
  }),
} satisfies { [Table in ScoreTable]: ObjectSchema<ScoreRowByTable[Table]> };

const CHANGE_SCHEMAS = new Map(
  SCORE_TABLES.map((table) => {
    const rowSchema = (SCORE_ROW_SCHEMAS[table] as ObjectSchema<AnyObject>).nullable();
    const shape = { table: createEnum([table]), before: rowSchema, after: rowSchema };
    return [table, createStrictObject(shape)];
  }),
);

export const rowChangeSchema = mixed(
  (value): value is RowChange => CHANGE_SCHEMAS.get(value.table)?.isValidSync(value) ?? false,
).required();
