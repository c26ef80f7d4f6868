import {ARCHETYPES} from '../data/archetypes';
import {QUIZ_QUESTIONS} from '../data/quiz';

function getChosenOptions(quizAnswers) {
  return Object.fromEntries(
    QUIZ_QUESTIONS.map((question, questionIndex) => [
      question.id,
      question.options[quizAnswers[questionIndex]],
    ]),
  );
}

/** Returns the id of the archetype with the most votes; the first one listed wins a tie. */
export function computeArchetype(quizAnswers) {
  const options = Object.values(getChosenOptions(quizAnswers));
  const archetypeIds = Object.keys(ARCHETYPES);
  const voteCounts = archetypeIds.map(archetypeId =>
    options.reduce((sum, option) => sum + (option.points[archetypeId] ?? 0), 0),
  );
  return archetypeIds[voteCounts.indexOf(Math.max(...voteCounts))];
}

/** Returns the inputs of the archetype bonus. `style` is null for no preference; `intensity` is 0 to 1. */
export function getTaste(quizAnswers) {
  const {style, season, intensity} = getChosenOptions(quizAnswers);
  return {
    families: ARCHETYPES[computeArchetype(quizAnswers)].families,
    style: style.value,
    season: season.value,
    intensity: intensity.value,
  };
}
