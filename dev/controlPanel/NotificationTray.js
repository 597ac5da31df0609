import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip, ChipGroup } from '../../src/components/Chip';
import { ListRow } from '../../src/components/ListRow';
import { PanelSection } from './PanelSection';

/** Shows what the notifications stand-in has presented, as the phone's tray would. */
export function NotificationTray({ notifications, onClose }) {
  const presented = useStore(notifications.store, (state) => state.presented);

  function pressNotification(notification, actionId) {
    onClose();
    notifications.pressNotification(notification, actionId);
  }

  return (
    <PanelSection title="Notifications">
      {presented.length === 0 ? <ListRow title="No notifications" /> : null}
      {presented.map((notification, index) => (
        <View key={notification.id}>
          <ListRow
            title={notification.title}
            subtitle={notification.body}
            hasDivider={index > 0}
            onPress={() => pressNotification(notification, null)}
          />
          <ChipGroup>
            {notification.actions?.map(({ id, title }) => (
              <Chip key={id} label={title} onPress={() => pressNotification(notification, id)} />
            ))}
          </ChipGroup>
        </View>
      ))}
    </PanelSection>
  );
}
