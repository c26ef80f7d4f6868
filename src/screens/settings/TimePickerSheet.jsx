import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {RadioCard} from '../../components/RadioCard';
import {formatTimeOfDay} from '../../domain/formatting';

const HOURS_PER_HALF_DAY = 12;
const HOURS = Array.from({length: HOURS_PER_HALF_DAY}, (_, hour) => hour);
const MINUTES = Array.from({length: 12}, (_, index) => 5 * index);

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function ValueGrid({title, values, selectedValue, formatValue, onSelect}) {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <AppText variant="eyebrow" color="accent">
        {title}
      </AppText>
      <View style={styles.grid}>
        {values.map(value => (
          <RadioCard
            key={value}
            label={`${title} ${formatValue(value)}`}
            isSelected={value === selectedValue}
            style={styles.cell}
            onPress={() => onSelect(value)}>
            <AppText
              variant="bodyStrong"
              color={value === selectedValue ? 'primary' : 'text'}>
              {formatValue(value)}
            </AppText>
          </RadioCard>
        ))}
      </View>
    </View>
  );
}

/** `initialTime` and the argument of `onSave` are HH:mm. */
export function TimePickerSheet({
  initialTime,
  uses24HourClock,
  onSave,
  onClose,
}) {
  const [initialHour, initialMinute] = initialTime.split(':').map(Number);
  const [hour, setHour] = useState(initialHour % HOURS_PER_HALF_DAY);
  const [startHour, setStartHour] = useState(initialHour - hour);
  const [minute, setMinute] = useState(initialMinute);
  const time = `${padNumber(startHour + hour)}:${padNumber(minute)}`;
  const halfDayLabels = uses24HourClock ? ['00–11', '12–23'] : ['AM', 'PM'];

  return (
    <BottomSheet title="Reminder time" onClose={onClose}>
      <ValueGrid
        title="Time of day"
        values={[0, HOURS_PER_HALF_DAY]}
        selectedValue={startHour}
        formatValue={value => halfDayLabels[value / HOURS_PER_HALF_DAY]}
        onSelect={setStartHour}
      />
      <ValueGrid
        title="Hour"
        values={HOURS}
        selectedValue={hour}
        formatValue={value =>
          uses24HourClock
            ? padNumber(startHour + value)
            : value || HOURS_PER_HALF_DAY
        }
        onSelect={setHour}
      />
      <ValueGrid
        title="Minute"
        values={MINUTES}
        selectedValue={minute}
        formatValue={padNumber}
        onSelect={setMinute}
      />
      <Button
        label={`Set to ${formatTimeOfDay(time, uses24HourClock)}`}
        onPress={() => onSave(time)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  cell: {
    flexGrow: 1,
    flexBasis: '15%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
