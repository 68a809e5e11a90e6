import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRegistrations, type Register } from './useRegistrations';

const RegisterModalContext = createContext<Register | null>(null);

/** Renders dialogs, sheets and menus above `children`, which a modal hides from screen readers. */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const [hasOpenModal, registerModal] = useRegistrations();
  return (
    <RegisterModalContext value={registerModal}>
      <Portal.Host>
        <View aria-hidden={hasOpenModal} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </RegisterModalContext>
  );
}

/** Moves a dialog or sheet to the ModalHost and closes the keyboard of the screen behind it. */
export function ModalPortal({ children }: PropsWithChildren): ReactNode {
  const registerModal = use(RegisterModalContext);
  useEffect(() => {
    Keyboard.dismiss();
    return registerModal?.();
  }, [registerModal]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
