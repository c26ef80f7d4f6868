import {ARCHETYPES} from '../../src/data/archetypes';
import {FRAGRANCES} from '../../src/data/catalog';
import {QUIZ_QUESTIONS} from '../../src/data/quiz';
import {rankFragrances} from '../../src/domain/matching/rankFragrances';
import {getTaste} from '../../src/domain/quiz';

/** Answers each question with the option that gives the archetype the most points. */
export function getTypicalAnswers(archetypeId) {
  return QUIZ_QUESTIONS.map(({options}) => {
    const points = options.map(option => option.points[archetypeId] ?? 0);
    return points.indexOf(Math.max(...points));
  });
}

/** Returns the five matches of each archetype's typical user. A null `style` is no preference. */
export function rankForArchetypes(analysis, style) {
  return Object.fromEntries(
    Object.keys(ARCHETYPES).map(archetypeId => [
      archetypeId,
      rankFragrances({
        analysis,
        taste: {...getTaste(getTypicalAnswers(archetypeId)), style},
        fragrances: FRAGRANCES,
      }),
    ]),
  );
}
