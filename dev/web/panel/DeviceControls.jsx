import {Appearance, Dimensions} from 'react-native';
import {PHONES} from '../phones';
import {FieldCheckbox, Select} from './fields';
import {setFontScale} from './setFontScale';

export function DeviceControls({services, onChangePhone, onRelaunch}) {
  const {imageProcessor, locale, network, notifier, photoPicker, storage} =
    services;

  return (
    <section>
      <h2>Device</h2>
      <div className="controls">
        <Select
          label="Size"
          options={Object.keys(PHONES)}
          onChange={size => onChangePhone(PHONES[size])}
        />
        <Select
          label="Theme"
          options={['system', 'light', 'dark']}
          onChange={Appearance.setColorScheme}
        />
        <Select
          label="Text scale"
          options={[1, 1.5, 2]}
          defaultValue={Dimensions.get('window').fontScale}
          onChange={value => onRelaunch(() => setFontScale(Number(value)))}
        />
        <FieldCheckbox
          label="Offline"
          service={network}
          field="isAirplaneMode"
        />
        <FieldCheckbox
          label="Deny camera"
          service={photoPicker}
          field="isCameraDenied"
        />
        <FieldCheckbox
          label="Allow notifications"
          service={notifier}
          field="isPermissionGranted"
        />
        <FieldCheckbox
          label="Fail storage reads"
          service={storage}
          field="isReadFailing"
        />
        <FieldCheckbox
          label="Fail storage writes"
          service={storage}
          field="isWriteFailing"
        />
        <FieldCheckbox
          label="Slow photo decoding"
          service={imageProcessor}
          field="isSlow"
        />
        <FieldCheckbox
          label="Crash Settings"
          service={locale}
          field="isFailing"
        />
      </div>
    </section>
  );
}
