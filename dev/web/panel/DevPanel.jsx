import {BillingControls} from './BillingControls';
import {ClockControls} from './ClockControls';
import {DeviceControls} from './DeviceControls';
import {InstallControls} from './InstallControls';
import {WidgetPreviews} from './WidgetPreviews';

export function DevPanel({services, isRunning, onRelaunch, onChangePhone}) {
  return (
    <aside className="panel" aria-label="Dev panel" inert={!isRunning}>
      <ClockControls services={services} />
      <DeviceControls
        services={services}
        onChangePhone={onChangePhone}
        onRelaunch={onRelaunch}
      />
      <InstallControls
        services={services}
        isRunning={isRunning}
        onRelaunch={onRelaunch}
      />
      <BillingControls billing={services.billing} />
      <WidgetPreviews services={services} />
    </aside>
  );
}
