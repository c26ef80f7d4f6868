import {INITIAL_STREAK} from '../src/domain/game/streak';
import {INITIAL_QUOTA} from '../src/domain/quota';
import {createWidgetSnapshot} from '../src/domain/widgetSnapshot';
import {findCaptures, readText} from './projectFiles';

const snapshot = createWidgetSnapshot({
  today: '2027-06-07',
  utcOffsetMinutes: 0,
  revealedFragrance: null,
  streak: INITIAL_STREAK,
  quota: INITIAL_QUOTA,
  isPro: false,
});
const expectedFields = new Set(Object.keys(snapshot.entries[0]));

test('Swift decodes exactly the fields of a snapshot entry', () => {
  const source = readText('ios/TinctureWidgets/Snapshot.swift');
  const [structBody] = findCaptures(
    source,
    /struct SnapshotEntry[^{]+{([^}]+)}/g,
  );

  expect(new Set(findCaptures(structBody, /let (\w+):/g))).toEqual(
    expectedFields,
  );
});

test('Kotlin reads exactly the fields of a snapshot entry', () => {
  const source = readText(
    'android/app/src/main/java/app/tincture/widgets/SnapshotStorage.kt',
  );

  expect(new Set(findCaptures(source, /json\.get\w+\("(\w+)"\)/g))).toEqual(
    expectedFields,
  );
});
