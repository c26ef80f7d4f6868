import * as z from 'zod/mini';
import {ARCHETYPES} from '../../data/archetypes';
import {QUIZ_QUESTIONS} from '../../data/quiz';
import {AXES, REGIONS} from '../../data/taxonomy';
import {QUEST_PERIODS} from '../../domain/game/quests';
import {MAX_FREEZE_COUNT} from '../../domain/game/streak';
import {PRICE_TIERS} from '../../domain/price';
import {STARTER_MATCH_COUNT} from '../../domain/quota';

const string = z.string();
const number = z.number();
const boolean = z.boolean();
const count = z.int().check(z.gte(0));
const date = z.iso.date();
const axis = z.enum(AXES);
const strings = z.array(string);

export const profileSchema = z
  .object({
    installId: z.nullable(string),
    archetype: z.nullable(z.enum(Object.keys(ARCHETYPES))),
    quizAnswers: z.nullable(
      z.tuple(
        QUIZ_QUESTIONS.map(({options}) => count.check(z.lt(options.length))),
      ),
    ),
  })
  .check(
    z.refine(
      ({archetype, quizAnswers}) => archetype === null || quizAnswers !== null,
    ),
  );

export const settingsSchema = z.object({
  reminder: z.object({
    isEnabled: boolean,
    time: z.iso.time({precision: z.TimePrecision.Minute}),
  }),
  preferences: z.object({
    priceTier: z.nullable(z.literal(PRICE_TIERS.map(tier => tier.id))),
    regions: z.array(z.enum(REGIONS)),
    avoidedNotes: strings,
  }),
});

export const calendarSchema = z.object({
  maxRecordedDate: z.nullable(date),
  clockMismatchDate: z.nullable(date),
});

export const quotaSchema = z.object({
  installDate: z.nullable(date),
  starterMatchCount: count.check(z.lte(STARTER_MATCH_COUNT)),
  lastDailyMatchDate: z.nullable(date),
});

export const entitlementSchema = z.object({
  isPro: boolean,
  productId: z.nullable(string),
  expiresAt: z.nullable(number),
  lastVerifiedAt: z.nullable(number),
});

export const streakSchema = z
  .object({
    current: count,
    best: count,
    freezeCount: count.check(z.lte(MAX_FREEZE_COUNT)),
    lastActiveDate: z.nullable(date),
    lastUtcOffsetMinutes: number,
    recentDays: z.array(z.object({date, status: z.enum(['active', 'frozen'])})),
    notice: z.nullable(z.object({spentCount: count, earnedCount: count})),
  })
  .check(
    z.refine(
      ({current, lastActiveDate}) => current === 0 || lastActiveDate !== null,
    ),
  );

export const dailyScentsSchema = z.array(
  z.object({date, fragranceId: string, isNew: boolean}),
);

export const questsSchema = z.array(
  z.object({
    id: string,
    templateId: string,
    period: z.enum(QUEST_PERIODS),
    periodStart: date,
    periodEnd: date,
    target: count,
    progressKeys: strings,
    isClaimed: boolean,
  }),
);

export const progressSchema = z.object({
  xp: count,
  scanCount: count,
  saveCount: count,
  moodScanCounts: z.record(string, count),
  claimedQuestCounts: z.object({daily: count, weekly: count}),
  earnedBadges: z.record(string, date),
  recentRewards: z.array(z.object({id: string, date})),
  celebrations: z.array(
    z.discriminatedUnion('type', [
      z.object({id: string, type: z.literal('badge'), badgeId: string}),
      z.object({id: string, type: z.literal('level'), level: count}),
      z.object({
        id: string,
        type: z.literal('rank'),
        rank: string,
        level: count,
      }),
    ]),
  ),
});

const matchFields = {
  fragranceId: string,
  rank: number,
  vibeScore: number,
  reason: string,
  parts: z.object({mood: number, color: number, taste: number}),
  axes: z.array(axis),
};

const paletteFields = {paletteHex: strings, paletteWeights: z.array(number)};

const rankingFields = {
  moodLabel: string,
  moodAxis: axis,
  matches: z.array(z.object(matchFields)),
  preferencesApplied: boolean,
};

// The next three values can hold hundreds of records, which a compiled schema
// validates several times faster. For the small values, compiling costs more.
export const scansSchema = z.compile(
  z.array(
    z.object({
      id: string,
      createdAt: number,
      date,
      thumbnailPath: z.nullable(string),
      ...paletteFields,
      features: z.record(axis, number),
      sceneLabel: z.nullable(string),
      ...rankingFields,
      rematch: z.nullable(z.object(rankingFields)),
    }),
  ),
);

export const wardrobeSchema = z.compile(
  z.object({
    items: z.array(
      z.object({
        id: string,
        fragranceId: string,
        scanId: z.nullable(string),
        savedAt: number,
        savedDate: date,
        match: z.nullable(
          z.object({
            ...matchFields,
            ...paletteFields,
            scanId: string,
            moodLabel: string,
          }),
        ),
      }),
    ),
    everSavedIds: strings,
  }),
);

export const collectionSchema = z.compile(
  z.record(
    string,
    z.object({
      collectedAt: number,
      date,
      source: z.enum(['scan', 'daily', 'wardrobe']),
    }),
  ),
);
