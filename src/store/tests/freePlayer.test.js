import fc from 'fast-check';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {SYNTHETIC_PHOTOS} from '../../../dev/fakes/syntheticPhotos';
import {createSeededStorage} from '../../../dev/profiles/createSeededStorage';
import {
  claimCompletedQuests,
  listQuests,
  performQuestActivities,
} from '../../../dev/profiles/playerActions';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {QUEST_TEMPLATES} from '../../data/questTemplates';
import SCENE_LABELS from '../../data/sceneLabels.json';
import {analyzePhoto} from '../../domain/analysis/analyzePhoto';
import {listDates} from '../../domain/calendar';
import {getPeriodEnd} from '../../domain/game/quests';
import {
  FREE_WARDROBE_LIMIT,
  removeFromWardrobe,
  saveFragrance,
  selectBadges,
  selectCollectedFragrances,
  selectToday,
  selectWardrobeItems,
} from '../index';

// Reveals alone fill the Atlas in 578 days.
const DAY_COUNT = 580;
// Enough for every scan badge. After it, the player scans only for a quest.
const VOLUNTARY_SCAN_COUNT = 200;

const isSunday = date => getPeriodEnd('weekly', date) === date;

/** Resolves one `{photo, sceneLabel}` for each mood that some photo and scene give. */
async function findScanInputForEachMood() {
  const {blank, corrupt, ...photos} = SYNTHETIC_PHOTOS;
  const {imageProcessor, sceneModel} = createFakeServices();
  const inputsByMood = {};
  for (const photo of Object.values(photos)) {
    const image = await imageProcessor.downscalePhoto(photo);
    for (const sceneLabel of SCENE_LABELS) {
      sceneModel.sceneLabel = sceneLabel;
      const {moodAxis} = analyzePhoto(image, await sceneModel.classifyScene());
      inputsByMood[moodAxis] ??= {photo, sceneLabel};
    }
  }
  return Object.values(inputsByMood);
}

function saveNewFragrances(app, count) {
  app
    .select(selectCollectedFragrances)
    .filter(({id}) => !app.state.wardrobe.everSavedIds.includes(id))
    .slice(0, count)
    .forEach(({id}) =>
      app.dispatch(saveFragrance({fragranceId: id, match: null})),
    );
}

function needsScan(app) {
  return (
    app.state.progress.scanCount < VOLUNTARY_SCAN_COUNT ||
    listQuests(app.store).some(
      quest => quest.destination === 'Capture' && quest.state === 'active',
    )
  );
}

/** Plays one day without deleting anything, and resolves the quests that end on it. */
async function playDay(app, photo) {
  await app.revealScent();
  if (needsScan(app)) {
    await app.scanPhoto(photo);
  }
  for (const {metric, target, progress} of listQuests(app.store)) {
    if (metric === 'save') {
      saveNewFragrances(app, target - progress);
    }
  }
  performQuestActivities(app.store);
  claimCompletedQuests(app.store);
  const today = app.select(selectToday);
  return app.state.quests.filter(quest => quest.periodEnd === today);
}

/** Alternates between a full and an empty Wardrobe, so that quests are generated for both. */
function fillOrEmptyWardrobe(app) {
  const items = app.select(selectWardrobeItems);
  if (items.length < FREE_WARDROBE_LIMIT) {
    saveNewFragrances(app, FREE_WARDROBE_LIMIT);
  } else {
    items.forEach(item => app.dispatch(removeFromWardrobe(item.fragranceId)));
  }
}

describe('a free player who plays every day for 19 months', () => {
  const endedQuests = [];
  let app;

  beforeAll(async () => {
    const scanInputs = await findScanInputForEachMood();
    app = await launchStore({localTime: '2027-06-05T12:00'});
    for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
      const {photo, sceneLabel} = scanInputs[dayIndex % scanInputs.length];
      app.services.sceneModel.sceneLabel = sceneLabel;
      endedQuests.push(...(await playDay(app, photo)));
      if (isSunday(app.select(selectToday))) {
        fillOrEmptyWardrobe(app);
      }
      await app.openAfterDays(1);
    }
  });

  test('completes every generated quest', () => {
    expect(endedQuests.filter(quest => !quest.isClaimed)).toEqual([]);
  });

  test('is offered every quest template', () => {
    expect(new Set(endedQuests.map(quest => quest.templateId))).toEqual(
      new Set(QUEST_TEMPLATES.map(template => template.id)),
    );
  });

  test('earns all 46 badges', () => {
    expect(
      app.select(selectBadges).filter(badge => badge.earnedDate === null),
    ).toEqual([]);
  });

  test('stores no value over 500 kB', () => {
    const lengths = Object.values(app.services.storage.values).map(
      text => text.length,
    );
    expect(Math.max(...lengths)).toBeLessThan(500000);
  });

  test.each(['dailyScents.v1', 'progress.v1', 'quests.v1', 'streak.v1'])(
    'keeps %s under 10 kB',
    key => {
      expect(app.services.storage.values[key].length).toBeLessThan(10000);
    },
  );
});

test('a free player completes every quest of the week of the install', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...listDates('2027-06-07', 7)),
      fc.uuid(),
      async (installDate, installId) => {
        const app = await launchStore({
          localTime: `${installDate}T21:00`,
          storage: createSeededStorage(installId),
        });
        while (app.select(selectToday) <= '2027-06-13') {
          const endedQuests = await playDay(app, SYNTHETIC_PHOTOS.beach);
          expect(endedQuests.filter(quest => !quest.isClaimed)).toEqual([]);
          await app.openAfterDays(1);
        }
      },
    ),
    {seed: 5, numRuns: 35},
  ));
