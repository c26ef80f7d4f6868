import {useState, useSyncExternalStore} from 'react';
import {Select} from './fields';

/** Shows the entries of the snapshot that the app last wrote. A click sends the widgets' link. */
export function WidgetPreviews({services: {linking, widgetBridge}}) {
  const snapshot = useSyncExternalStore(
    widgetBridge.subscribe,
    () => widgetBridge.snapshot,
  );
  const [selectedDate, setSelectedDate] = useState(null);
  if (!snapshot) {
    return null;
  }

  const {entries} = snapshot;
  const entry = entries.find(({date}) => date === selectedDate) ?? entries[0];
  const openHome = () => linking.emitUrl('tincture://home');

  return (
    <section>
      <h2>Widgets</h2>
      <div className="controls">
        <div
          className="widget"
          role="link"
          aria-label="Home Screen widget"
          onClick={openHome}>
          <strong>
            {entry.revealed ? entry.dailyName : "Reveal today's scent"}
          </strong>
          <span>{entry.dailyHouse}</span>
          <span>
            Streak {entry.streak} · {entry.matchesLeft}
          </span>
        </div>
        <div
          className="widget circular"
          role="link"
          aria-label="Lock Screen widget"
          onClick={openHome}>
          <strong>{entry.streak}</strong>
          streak
        </div>
        <Select
          key={entries[0].date}
          label="With the app closed until"
          options={entries.map(({date}) => date)}
          defaultValue={entry.date}
          onChange={setSelectedDate}
        />
      </div>
    </section>
  );
}
