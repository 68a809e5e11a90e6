import type { ReactElement } from 'react';
import { Pressable, ScrollView, Switch, Text, View } from 'react-native';

import { styles } from './DevPanel.styles';
import { simulateShake } from './motion';
import { useSimulatedDevice, type SimulatedNotification } from './simulatedDevice';

export function DevPanel(): ReactElement {
  const isOpen = useSimulatedDevice((device) => device.isPanelOpen);

  return (
    <View style={styles.overlay}>
      {isOpen && <DeviceControls />}
      <Pressable
        testID="dev-panel"
        role="button"
        aria-label="Simulated device"
        aria-expanded={isOpen}
        style={styles.handle}
        onPress={() => useSimulatedDevice.setState({ isPanelOpen: !isOpen })}
      >
        <View style={styles.handleBar} />
      </Pressable>
    </View>
  );
}

function DeviceControls(): ReactElement {
  const device = useSimulatedDevice();

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <Text style={styles.heading}>Simulated device</Text>
      <Pressable
        role="button"
        style={({ pressed }) => [styles.button, pressed && styles.buttonPressed]}
        onPress={simulateShake}
      >
        <Text style={styles.buttonLabel}>Simulate shake</Text>
      </Pressable>
      <PermissionSwitch
        label="Deny microphone"
        isDenied={device.isMicrophoneDenied}
        onChange={(isMicrophoneDenied) => useSimulatedDevice.setState({ isMicrophoneDenied })}
      />
      <PermissionSwitch
        label="Deny notifications"
        isDenied={device.isNotificationDenied}
        onChange={(isNotificationDenied) => useSimulatedDevice.setState({ isNotificationDenied })}
      />
      <Text style={styles.text}>Brightness: {device.isDimmed ? 'dimmed' : 'normal'}</Text>
      <Text style={styles.text}>
        Haptic pulses: {device.pulseCount}
        {device.lastPulseStrength && ` (last: ${device.lastPulseStrength})`}
      </Text>
      <NotificationList
        testID="dev-pending-notifications"
        heading="Pending notifications"
        notifications={device.pendingNotifications}
      />
      <NotificationList
        testID="dev-delivered-notifications"
        heading="Delivered notifications"
        notifications={device.deliveredNotifications}
      />
    </ScrollView>
  );
}

interface PermissionSwitchProps {
  label: string;
  isDenied: boolean;
  onChange: (isDenied: boolean) => void;
}

function PermissionSwitch({ label, isDenied, onChange }: PermissionSwitchProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.text}>{label}</Text>
      <Switch aria-label={label} value={isDenied} onValueChange={onChange} />
    </View>
  );
}

interface NotificationListProps {
  testID: string;
  heading: string;
  notifications: SimulatedNotification[];
}

function NotificationList({ testID, heading, notifications }: NotificationListProps): ReactElement {
  return (
    <View testID={testID} style={styles.list}>
      <Text style={styles.heading}>
        {heading}: {notifications.length}
      </Text>
      {notifications.map(({ timeoutId, title, body, fireAtMs, hasSound }) => (
        <View key={timeoutId}>
          <Text style={styles.text}>{title}</Text>
          <Text style={styles.detail}>{body}</Text>
          <Text style={styles.detail}>
            {new Date(fireAtMs).toLocaleTimeString()} · {hasSound ? 'sound' : 'vibration only'}
          </Text>
        </View>
      ))}
    </View>
  );
}
