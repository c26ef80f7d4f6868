import {QuestSection} from '../../components/QuestSection';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {useFocusActivity} from '../../hooks/useFocusActivity';
import {BadgeGrid} from './BadgeGrid';
import {RankCard} from './RankCard';

export function PassportScreen() {
  useFocusActivity('viewPassport');

  return (
    <Screen>
      <TabHeader title="Scent Passport" />
      <BadgeGrid>
        <RankCard />
        <QuestSection period="daily" />
        <QuestSection period="weekly" />
      </BadgeGrid>
    </Screen>
  );
}
