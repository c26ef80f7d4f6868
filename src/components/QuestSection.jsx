import {Fragment, useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';
import {formatTimeLeft} from '../domain/formatting';
import {useServices} from '../hooks/useServices';
import {
  selectDailyQuests,
  selectQuestDeadlines,
  selectWeeklyQuests,
} from '../store';
import {Card} from './Card';
import {Divider} from './Divider';
import {QuestRow} from './QuestRow';
import {Section} from './Section';

const COUNTDOWN_INTERVAL_MS = 30 * 1000;

const PERIODS = {
  daily: {title: "Today's quests", selectQuests: selectDailyQuests},
  weekly: {title: 'Weekly quests', selectQuests: selectWeeklyQuests},
};

function useRemainingMs(deadline) {
  const {appLifecycle, clock} = useServices();
  const [, refreshCountdown] = useReducer(tickCount => tickCount + 1, 0);

  useEffect(
    () => appLifecycle.subscribeToForeground(refreshCountdown),
    [appLifecycle],
  );
  useEffect(() => {
    const timer = setInterval(refreshCountdown, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return deadline - clock.getNow();
}

export function QuestSection({period}) {
  const {title, selectQuests} = PERIODS[period];
  const quests = useSelector(selectQuests);
  const remainingMs = useRemainingMs(useSelector(selectQuestDeadlines)[period]);

  return (
    <Section title={title} detail={formatTimeLeft(remainingMs)}>
      <Card>
        {quests.map((quest, index) => (
          <Fragment key={quest.id}>
            {index > 0 && <Divider />}
            <QuestRow {...quest} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
