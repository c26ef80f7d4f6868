import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {QUIZ_QUESTIONS} from '../../data/quiz';
import {useBackOverride} from '../../hooks/useBackOverride';
import {completeQuiz, selectQuizAnswers} from '../../store';
import {ArchetypeResult} from './ArchetypeResult';
import {QuestionPage} from './QuestionPage';

export function QuizScreen({navigation, route}) {
  const dispatch = useDispatch();
  const storedAnswers = useSelector(selectQuizAnswers);
  const [answers, setAnswers] = useState(() =>
    QUIZ_QUESTIONS.map((_, index) => storedAnswers?.[index] ?? null),
  );
  const [questionIndex, setQuestionIndex] = useState(0);
  const isRetake = route.params?.isRetake === true;
  const isFinished = questionIndex === QUIZ_QUESTIONS.length;

  function selectOption(optionIndex) {
    setAnswers(
      answers.map((answer, index) =>
        index === questionIndex ? optionIndex : answer,
      ),
    );
  }

  function showNextPage() {
    if (questionIndex === QUIZ_QUESTIONS.length - 1) {
      dispatch(completeQuiz(answers));
    }
    setQuestionIndex(questionIndex + 1);
  }

  function showPreviousPage() {
    if (questionIndex === 0) {
      navigation.goBack();
    } else {
      setQuestionIndex(questionIndex - 1);
    }
  }

  useBackOverride(questionIndex > 0 && !isFinished, showPreviousPage);

  if (isFinished) {
    return (
      <ArchetypeResult
        isRetake={isRetake}
        onContinue={() => navigation.popTo('Tabs', {screen: 'Home'})}
      />
    );
  }

  return (
    <QuestionPage
      questionIndex={questionIndex}
      selectedIndex={answers[questionIndex]}
      canGoBack={isRetake || questionIndex > 0}
      onSelect={selectOption}
      onBack={showPreviousPage}
      onContinue={showNextPage}
    />
  );
}
