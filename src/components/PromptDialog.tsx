import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/tokens';

import { ModalPortal } from './ModalHost';
import { PillButton } from './PillButton';
import { ThemedText } from './ThemedText';

interface PromptDialogProps {
  title: string;
  detail: string;
  cancelLabel: string;
  confirmLabel: string;
  confirmTone?: 'primary' | 'danger';
  /** False if a tap outside and system Back must not cancel. */
  isDismissible?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

/** Asks one question with two answers, for as long as it is mounted. */
export function PromptDialog({
  title,
  detail,
  cancelLabel,
  confirmLabel,
  confirmTone = 'danger',
  isDismissible = true,
  onCancel,
  onConfirm,
}: PromptDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <ModalPortal>
      <Dialog
        visible
        dismissable={isDismissible}
        dismissableBackButton={isDismissible}
        onDismiss={onCancel}
        style={styles.dialog}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ThemedText variant="title" role="heading">
            {title}
          </ThemedText>
          <ScrollView style={styles.detail}>
            <ThemedText color="textMuted">{detail}</ThemedText>
          </ScrollView>
          <View style={styles.actions}>
            <PillButton label={cancelLabel} onPress={onCancel} />
            <PillButton label={confirmLabel} tone={confirmTone} onPress={onConfirm} />
          </View>
        </View>
      </Dialog>
    </ModalPortal>
  );
}

const useStyles = defineStyles((palette) => ({
  dialog: {
    marginHorizontal: 20,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  content: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
  detail: { maxHeight: 200 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 12 },
}));
