import {useDispatch, useSelector} from 'react-redux';
import {Notice} from '../../components/Notice';
import {TextButton} from '../../components/TextButton';
import {formatCount} from '../../domain/formatting';
import {dismissStreakNotice, selectStreakNotice} from '../../store';

function describeNotice({spentCount, earnedCount}) {
  const sentences = [];
  if (spentCount > 0) {
    sentences.push(
      `${formatCount(spentCount, 'freeze')} covered ${formatCount(spentCount, 'missed day')}, so your streak goes on.`,
    );
  }
  if (earnedCount > 0) {
    sentences.push(
      `You earned ${formatCount(earnedCount, 'freeze')}. A freeze covers a day you miss.`,
    );
  }
  return sentences.join(' ');
}

export function StreakNotice() {
  const dispatch = useDispatch();
  const notice = useSelector(selectStreakNotice);

  return (
    notice && (
      <Notice icon="snowflake" message={describeNotice(notice)}>
        <TextButton
          label="Got it"
          onPress={() => dispatch(dismissStreakNotice())}
        />
      </Notice>
    )
  );
}
