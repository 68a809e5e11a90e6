import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Menu } from 'react-native-paper';

import { defineStyles } from '@/theme/defineStyles';
import { FONTS, RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isHidden?: boolean;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  label: string;
  listActions: () => MenuAction[];
}

export function OverflowMenu({ label, listActions }: OverflowMenuProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  // Paper closes its menu on Android Back, but lets the press go on to leave the screen.
  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const button = (
    <RoundButton
      icon="dots-vertical"
      label={label}
      fill={null}
      aria-expanded={isOpen}
      onPress={openMenu}
    />
  );
  // A list has one menu per row, so a closed menu mounts only its button.
  if (!isOpen) return button;

  const visibleActions = listActions().filter((action) => !action.isHidden);
  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      // Edge-to-edge window coordinates already include the status bar.
      statusBarHeight={0}
      onDismiss={() => setIsOpen(false)}
      contentStyle={styles.menu}
    >
      {visibleActions.map((action) => (
        <Menu.Item
          key={action.label}
          title={action.label}
          accessibilityLabel={action.label}
          titleStyle={[styles.title, action.isDestructive && styles.destructiveTitle]}
          leadingIcon={() => (
            <Icon
              name={action.icon}
              size={24}
              color={action.isDestructive ? 'danger' : 'textMuted'}
            />
          )}
          onPress={() => {
            setIsOpen(false);
            action.onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const useStyles = defineStyles((palette) => ({
  menu: { minWidth: 200, borderRadius: RADIUS.card, borderWidth: 1, borderColor: palette.outline },
  title: { fontFamily: FONTS.semibold },
  destructiveTitle: { color: palette.danger },
}));
