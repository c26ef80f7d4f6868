import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import packageInfo from '../../../package.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Divider} from '../../components/Divider';
import {ListRowButton} from '../../components/ListRow';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Section} from '../../components/Section';
import {ARCHETYPES} from '../../data/archetypes';
import {hasActivePreferences} from '../../domain/preferences';
import {resetProgress, selectArchetype, selectPreferences} from '../../store';
import {PlanSection} from './PlanSection';
import {ReminderSection} from './ReminderSection';

export function SettingsScreen({navigation}) {
  const dispatch = useDispatch();
  const archetype = ARCHETYPES[useSelector(selectArchetype)];
  const hasPreferences = hasActivePreferences(useSelector(selectPreferences));
  const [isResetOpen, setIsResetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody hasBottomInset>
        <PlanSection />
        <ReminderSection />
        <Section title="Your matches">
          <Card>
            <ListRowButton
              icon="tune-variant"
              title="Match preferences"
              subtitle={
                hasPreferences ? 'On' : 'Budget, regions and notes to avoid'
              }
              onPress={() => navigation.navigate('Preferences')}
            />
            <Divider />
            <ListRowButton
              icon="palette-outline"
              title="Retake the quiz"
              subtitle={`${archetype.name} · Progress is kept`}
              onPress={() => navigation.navigate('Quiz', {isRetake: true})}
            />
          </Card>
        </Section>
        <Section title="About">
          <Card>
            <ListRowButton
              icon="shield-lock-outline"
              title="Privacy Policy"
              onPress={() =>
                navigation.navigate('Legal', {documentId: 'privacy'})
              }
            />
            <Divider />
            <ListRowButton
              icon="file-document-outline"
              title="Terms of Use"
              onPress={() =>
                navigation.navigate('Legal', {documentId: 'terms'})
              }
            />
            <Divider />
            <ListRowButton
              icon="license"
              title="Licenses"
              onPress={() => navigation.navigate('Licenses')}
            />
          </Card>
        </Section>
        <Card>
          <ListRowButton
            isDanger
            icon="restart"
            title="Reset progress"
            onPress={() => setIsResetOpen(true)}
          />
        </Card>
        <AppText isCentered variant="caption" color="textMuted">
          Tincture {packageInfo.version}
        </AppText>
      </ScreenBody>
      {isResetOpen && (
        <ConfirmSheet
          title="Reset your progress?"
          message="This deletes your streak, XP, quests, badges, Atlas, Wardrobe and scans, and starts the quiz again. It can't be undone. Pro stays if you have it, and free matches you already used stay used."
          confirmLabel="Reset everything"
          onConfirm={() => dispatch(resetProgress())}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </Screen>
  );
}
