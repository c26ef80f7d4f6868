import {MemoryStorage} from '../fakes/MemoryStorage';

/** Returns the storage of a new install with a fixed `installId`, so that daily scents and quests repeat between runs. */
export function createSeededStorage(installId = 'seeded-install') {
  const profile = {installId, archetype: null, quizAnswers: null};
  return new MemoryStorage({'profile.v1': JSON.stringify(profile)});
}
