import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {ListRowButton} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {SwitchRow} from '../../components/SwitchRow';
import {formatTimeOfDay} from '../../domain/formatting';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOpenSettings} from '../../hooks/useOpenSettings';
import {useServices} from '../../hooks/useServices';
import {selectReminder, setReminderEnabled, setReminderTime} from '../../store';
import {TimePickerSheet} from './TimePickerSheet';

const PERMISSION_HINT = 'Notifications are off for Tincture';

export function ReminderSection() {
  const dispatch = useDispatch();
  const openSettings = useOpenSettings();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const {isEnabled, time, isPermissionDenied} = useSelector(selectReminder);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useAnnouncement(isPermissionDenied && PERMISSION_HINT);

  function saveTime(newTime) {
    dispatch(setReminderTime(newTime));
    setIsPickerOpen(false);
  }

  return (
    <Section title="Reminder">
      <Card>
        <SwitchRow
          icon="bell-outline"
          title="Daily reminder"
          subtitle="Only if you haven't played yet"
          isOn={isEnabled}
          onChange={isOn => dispatch(setReminderEnabled(isOn))}
        />
        {isPermissionDenied && (
          <ListRowButton
            isDanger
            icon="bell-off-outline"
            title={PERMISSION_HINT}
            subtitle="Open Settings to allow them"
            onPress={openSettings}
          />
        )}
        <Divider />
        <ListRowButton
          icon="clock-outline"
          title="Reminder time"
          subtitle={formatTimeOfDay(time, uses24HourClock)}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <TimePickerSheet
          initialTime={time}
          uses24HourClock={uses24HourClock}
          onSave={saveTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
