import {ARCHETYPES} from '../../src/data/archetypes';
import {computeArchetype} from '../../src/domain/quiz';
import {getTypicalAnswers} from './archetypeMatches';

test.each(Object.keys(ARCHETYPES))(
  'getTypicalAnswers yields the archetype %s',
  archetypeId => {
    expect(computeArchetype(getTypicalAnswers(archetypeId))).toBe(archetypeId);
  },
);
