import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SplitRow} from '../../components/SplitRow';
import {formatCount, formatWeekday} from '../../domain/formatting';
import {selectStreak, selectWeekStrip} from '../../store';
import {useTheme} from '../../theme';

const DAY_STYLES = {
  active: {
    label: 'done',
    fill: 'hero',
    border: 'hero',
    icon: 'check',
    iconColor: 'onHero',
  },
  frozen: {
    label: 'covered by a freeze',
    fill: 'freezeTint',
    border: 'freezeTint',
    icon: 'snowflake',
    iconColor: 'freeze',
  },
  missed: {
    label: 'no activity',
    fill: 'surfaceMuted',
    border: 'border',
    icon: 'minus',
    iconColor: 'borderStrong',
  },
  today: {
    label: 'today, not counted yet',
    border: 'primary',
    borderStyle: 'dashed',
  },
  future: {label: 'still to come', border: 'border'},
};

function StreakDay({date, status}) {
  const {colors} = useTheme();
  const {
    label,
    fill,
    border,
    borderStyle = 'solid',
    icon,
    iconColor,
  } = DAY_STYLES[status];
  const weekday = formatWeekday(date);

  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}, ${label}`}
      style={styles.day}>
      <View
        style={[
          styles.circle,
          {
            backgroundColor: colors[fill],
            borderColor: colors[border],
            borderStyle,
          },
        ]}>
        {icon && <Icon name={icon} size={18} color={iconColor} />}
      </View>
      <AppText variant="caption" color="textMuted">
        {weekday[0]}
      </AppText>
    </View>
  );
}

export function StreakCard() {
  const {current, freezeCount} = useSelector(selectStreak);
  const days = useSelector(selectWeekStrip);

  return (
    <Card style={styles.card}>
      <SplitRow>
        <View style={styles.figure}>
          <Icon name="fire" color="flame" />
          <AppText variant="bodyStrong">{current}-day streak</AppText>
        </View>
        <View style={styles.figure}>
          <Icon name="snowflake" size={16} color="freeze" />
          <AppText variant="caption" color="textMuted">
            {formatCount(freezeCount, 'freeze')}
          </AppText>
        </View>
      </SplitRow>
      <View style={styles.week}>
        {days.map(({date, status}) => (
          <StreakDay key={date} date={date} status={status} />
        ))}
      </View>
      {current === 0 && (
        <AppText variant="caption" color="textMuted">
          Reveal today's scent or scan a photo to start one.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingHorizontal: 14, paddingVertical: 12},
  figure: {flexDirection: 'row', alignItems: 'center', gap: 4},
  week: {flexDirection: 'row', justifyContent: 'space-between'},
  day: {alignItems: 'center', gap: 2},
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderWidth: 1.5,
    borderRadius: 16,
  },
});
