import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {QUIZ_QUESTIONS} from '../../data/quiz';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {GUTTER} from '../../theme';
import {OptionCard} from './OptionCard';

export function QuestionPage({
  questionIndex,
  selectedIndex,
  canGoBack,
  onSelect,
  onBack,
  onContinue,
}) {
  const {id, eyebrow, prompt, options} = QUIZ_QUESTIONS[questionIndex];
  const isShortScreen = useIsShortScreen();
  const position = `${questionIndex + 1} of ${QUIZ_QUESTIONS.length}`;
  useAnnouncement(`Question ${position}. ${prompt}`);

  return (
    <Screen>
      {canGoBack ? (
        <ScreenHeader title={position} onBack={onBack} />
      ) : (
        <View style={styles.welcome}>
          <AppText variant="title" color="primary">
            Tincture
          </AppText>
          <AppText variant="heading">{position}</AppText>
        </View>
      )}
      <View style={styles.steps}>
        {QUIZ_QUESTIONS.map((question, index) => (
          <View key={question.id} style={styles.step}>
            <ProgressBar fraction={index <= questionIndex ? 1 : 0} />
          </View>
        ))}
      </View>
      <ScreenBody key={id}>
        <View style={styles.prompt}>
          <AppText variant="eyebrow" color="accent">
            {eyebrow}
          </AppText>
          <AppText
            role="heading"
            variant={isShortScreen ? 'headline' : 'display'}>
            {prompt}
          </AppText>
        </View>
        <View role="radiogroup" aria-label={prompt} style={styles.options}>
          {options.map((option, index) => (
            <OptionCard
              key={option.id}
              option={option}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Continue"
          isDisabled={selectedIndex === null}
          onPress={onContinue}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: GUTTER,
  },
  steps: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingBottom: 4,
  },
  step: {flex: 1},
  prompt: {gap: 6, marginTop: 16, marginBottom: 8},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
});
