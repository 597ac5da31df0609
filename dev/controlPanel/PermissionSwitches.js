import { useStore } from 'zustand';

import { SwitchRow } from '../../src/components/SwitchRow';
import { PanelSection } from './PanelSection';

/** `name` is a boolean or a permission in the stand-in's `store`. */
function StoreSwitch({ store, name, onChanged, ...rowProps }) {
  const value = useStore(store, (state) => state[name]);

  function changeValue(isOn) {
    const permission = isOn ? 'granted' : 'denied';
    store.setState({ [name]: typeof value === 'boolean' ? isOn : permission });
    onChanged();
  }

  return (
    <SwitchRow {...rowProps} value={value === true || value === 'granted'} onChange={changeValue} />
  );
}

/** Stands in for the system's Settings, from which the app returns to the foreground. */
export function PermissionSwitches({ adapters: { appState, location, notifications } }) {
  const switches = [
    { store: location.store, name: 'areServicesEnabled', title: 'Location services' },
    { store: location.store, name: 'foreground', title: 'Location while in use' },
    { store: location.store, name: 'background', title: 'Location always' },
    { store: location.store, name: 'isPrecise', title: 'Precise location' },
    { store: notifications.store, name: 'permission', title: 'Notifications' },
  ];
  return (
    <PanelSection title="Permissions">
      {switches.map((props, index) => (
        <StoreSwitch
          key={props.name}
          {...props}
          hasDivider={index > 0}
          onChanged={appState.enterForeground}
        />
      ))}
    </PanelSection>
  );
}
