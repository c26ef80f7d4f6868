import {createAction} from '@reduxjs/toolkit';

// An event is an action that changes stored state. It carries its own dates
// and ids, so every slice handles it alone, and can replay it after a late read.
const EVENT_PREFIX = 'event/';

const createEvent = name => createAction(EVENT_PREFIX + name);

export const isEvent = action => action.type.startsWith(EVENT_PREFIX);

// `moment` below stands for the fields timestamp, date and utcOffsetMinutes.

/** `{installId, date}` */
export const installRegistered = createEvent('installRegistered');
/** `{archetype, quizAnswers}` */
export const quizCompleted = createEvent('quizCompleted');
export const progressReset = createEvent('progressReset');

/** The device date on which `maxRecordedDate` was implausible, or null. */
export const clockMismatchChanged = createEvent('clockMismatchChanged');
/** `{maxDate}` */
export const clockCorrected = createEvent('clockCorrected');

/** `{...moment, scan, newFragranceIds, isPro}` */
export const scanCompleted = createEvent('scanCompleted');
/** `{...moment, newFragranceIds}` */
export const matchesShown = createEvent('matchesShown');
/** `{scanId, rematch}` */
export const scanRematched = createEvent('scanRematched');
/** The scan id. */
export const scanDeleted = createEvent('scanDeleted');

/** `{...moment, item, newFragranceIds, isFirstSave}` */
export const fragranceSaved = createEvent('fragranceSaved');
/** `{item, index}` */
export const wardrobeItemRemoved = createEvent('wardrobeItemRemoved');
/** `{item, index}` */
export const wardrobeItemRestored = createEvent('wardrobeItemRestored');

/** `{...moment, fragranceId, newFragranceIds}` */
export const dailyScentRevealed = createEvent('dailyScentRevealed');
/** `{quests, maxRecordedDate}` */
export const questsGenerated = createEvent('questsGenerated');
/** `{date, metric, keys}` */
export const activityRecorded = createEvent('activityRecorded');
/** `{date, quest}` */
export const questClaimed = createEvent('questClaimed');
/** `{date, badgeId}` */
export const badgeEarned = createEvent('badgeEarned');
/** The celebration id. */
export const celebrationDismissed = createEvent('celebrationDismissed');
export const streakNoticeDismissed = createEvent('streakNoticeDismissed');

/** `{storeEntitlement, timestamp}` */
export const entitlementVerified = createEvent('entitlementVerified');
/** `{timestamp}` */
export const entitlementCheckFailed = createEvent('entitlementCheckFailed');

/** `{isEnabled}` or `{time}` */
export const reminderChanged = createEvent('reminderChanged');
/** The whole preferences object. */
export const preferencesChanged = createEvent('preferencesChanged');
