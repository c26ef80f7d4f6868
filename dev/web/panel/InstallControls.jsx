import {PRODUCT_IDS} from '../../../src/data/plans';
import {PROFILE_PRESETS, replayProfile} from '../../profiles/replayProfile';

export function InstallControls({
  services: {billing, clock, storage},
  isRunning,
  onRelaunch,
}) {
  async function loadProfile(preset) {
    const values = await replayProfile({
      ...preset,
      now: clock.getNow(),
      timeZone: clock.timeZone,
    });
    storage.deleteAllItems();
    await storage.setMany(values);
    await billing.saveEntitlement(
      preset.isPro ? billing.createEntitlement(PRODUCT_IDS.lifetime) : null,
    );
  }

  return (
    <section>
      <h2>Install</h2>
      <div className="controls">
        <button onClick={() => onRelaunch()}>Relaunch</button>
        <button onClick={() => onRelaunch(() => storage.deleteAllItems())}>
          Reinstall
        </button>
        <button
          onClick={() =>
            onRelaunch(() => loadProfile(PROFILE_PRESETS.oneMonth))
          }>
          Load one month
        </button>
        <button
          onClick={() =>
            onRelaunch(() => loadProfile(PROFILE_PRESETS.twoYears))
          }>
          Load two years
        </button>
      </div>
      {!isRunning && <p>Replaying the profile…</p>}
    </section>
  );
}
