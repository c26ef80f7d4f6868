import {
  createVersion1Driver,
  VERSION_1_DATA,
} from '../../../dev/testing/storeFixtures';
import {QUEST_TEMPLATES} from '../../data/questTemplates';
import {selectBadges} from '../index';
import {STORED_SLICE_NAMES} from './storedSlices';

describe('version 1 data', () => {
  let app;

  beforeAll(async () => {
    app = createVersion1Driver();
    await app.restartApp();
  });

  test.each(STORED_SLICE_NAMES)('opens with its whole %s slice', name => {
    expect(app.state[name]).toEqual(VERSION_1_DATA[`${name}.v1`]);
  });

  test('refers only to fragrances that are still in the catalog', () => {
    expect(app.collectedCount).toBe(
      Object.keys(VERSION_1_DATA['collection.v1']).length,
    );
  });

  test('refers only to quest templates that still exist', () => {
    expect(QUEST_TEMPLATES.map(template => template.id)).toEqual(
      expect.arrayContaining(app.state.quests.map(quest => quest.templateId)),
    );
  });

  test('refers only to badges that still exist', () => {
    const earnedBadges = app
      .select(selectBadges)
      .filter(badge => badge.earnedDate);
    expect(earnedBadges).toHaveLength(
      Object.keys(VERSION_1_DATA['progress.v1'].earnedBadges).length,
    );
  });
});
