import {calendarReducer} from '../slices/calendar';
import {collectionReducer} from '../slices/collection';
import {dailyScentsReducer} from '../slices/dailyScents';
import {entitlementReducer} from '../slices/entitlement';
import {profileReducer} from '../slices/profile';
import {progressReducer} from '../slices/progress';
import {questsReducer} from '../slices/quests';
import {quotaReducer} from '../slices/quota';
import {scansReducer} from '../slices/scans';
import {settingsReducer} from '../slices/settings';
import {streakReducer} from '../slices/streak';
import {wardrobeReducer} from '../slices/wardrobe';
import {
  calendarSchema,
  collectionSchema,
  dailyScentsSchema,
  entitlementSchema,
  profileSchema,
  progressSchema,
  questsSchema,
  quotaSchema,
  scansSchema,
  settingsSchema,
  streakSchema,
  wardrobeSchema,
} from './schemas';

/**
 * Each slice is stored under its own key. An entry can also list `migrations`:
 * the first converts a version 1 value to version 2, the second 2 to 3, and so on.
 */
export const STORED_SLICES = {
  calendar: {reducer: calendarReducer, schema: calendarSchema},
  collection: {reducer: collectionReducer, schema: collectionSchema},
  dailyScents: {reducer: dailyScentsReducer, schema: dailyScentsSchema},
  entitlement: {reducer: entitlementReducer, schema: entitlementSchema},
  profile: {reducer: profileReducer, schema: profileSchema},
  progress: {reducer: progressReducer, schema: progressSchema},
  quests: {reducer: questsReducer, schema: questsSchema},
  quota: {reducer: quotaReducer, schema: quotaSchema},
  scans: {reducer: scansReducer, schema: scansSchema},
  settings: {reducer: settingsReducer, schema: settingsSchema},
  streak: {reducer: streakReducer, schema: streakSchema},
  wardrobe: {reducer: wardrobeReducer, schema: wardrobeSchema},
};

export const STORED_SLICE_NAMES = Object.keys(STORED_SLICES);

export function getCurrentVersion({migrations = []}) {
  return migrations.length + 1;
}

export function getStorageKey(
  name,
  version = getCurrentVersion(STORED_SLICES[name]),
) {
  return `${name}.v${version}`;
}
