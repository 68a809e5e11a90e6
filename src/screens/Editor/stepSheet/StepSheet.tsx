import { useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/ActionBar';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { FieldError } from '@/components/FieldError';
import { ModalPortal } from '@/components/ModalHost';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { ScrollBody } from '@/components/ScrollBody';
import { ThemedText } from '@/components/ThemedText';
import { useRegistrations } from '@/components/useRegistrations';
import { trimStepText } from '@/core/workout/editStep';
import { stepSchema, type Step } from '@/core/workout/step';
import { t } from '@/i18n';
import { MOTION_MS } from '@/theme/tokens';

import { StepFields } from './StepFields';
import { useStyles } from './StepSheet.styles';
import { DiscardDialog } from '../DiscardDialog';

const MAX_HEIGHT = 740;
const MIN_TOP_GAP = 16;

interface StepSheetProps {
  step: Step;
  isNew: boolean;
  /** False for a group member other than the last, whose `restBeforeNextSec` has no effect. */
  hasRestBeforeNext: boolean;
  onApply: (step: Step) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function StepSheet(props: StepSheetProps): ReactNode {
  // State lives inside the portal: updates that cross it arrive late and move the text cursor.
  return (
    <ModalPortal>
      <StepSheetContent {...props} />
    </ModalPortal>
  );
}

function StepSheetContent({
  step: initialStep,
  isNew,
  hasRestBeforeNext,
  onApply,
  onDelete,
  onClose,
}: StepSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [step, setStep] = useState(initialStep);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasInvalidInput, registerInvalidInput] = useRegistrations();
  const trimmedStep = trimStepText(step);
  const isValid = !hasInvalidInput && stepSchema.safeParse(trimmedStep).success;

  function submitStep(): void {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (!isValid) return;
    onApply(trimmedStep);
    onClose();
  }

  function deleteStep(): void {
    onDelete();
    onClose();
  }

  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('stepSheet.close')}
      onDismiss={() => (step === initialStep ? onClose() : setIsConfirmingDiscard(true))}
      style={styles.modal}
    >
      <Animated.View
        entering={FadeInDown.duration(MOTION_MS)}
        role="dialog"
        style={[
          styles.sheet,
          { height: Math.min(MAX_HEIGHT, windowHeight - insets.top - MIN_TOP_GAP) },
        ]}
      >
        <View style={styles.header}>
          <ThemedText variant="title" role="heading">
            {t(isNew ? 'stepSheet.addTitle' : 'stepSheet.editTitle')}
          </ThemedText>
          {!isNew && (
            <RoundButton
              icon="trash-can-outline"
              label={t('action.delete')}
              fill={null}
              iconColor="textMuted"
              onPress={deleteStep}
            />
          )}
        </View>
        <AfterFirstFrame>
          <ScrollBody hasActionBar>
            <StepFields
              step={step}
              hasRestBeforeNext={hasRestBeforeNext}
              onChange={setStep}
              registerInvalidInput={registerInvalidInput}
            />
          </ScrollBody>
          <ActionBar background="surface">
            {isSubmitted && !isValid && (
              <View style={styles.formError}>
                <FieldError message={t('stepSheet.invalid')} />
              </View>
            )}
            <PillButton label={t('action.cancel')} onPress={onClose} />
            <PillButton
              tone="primary"
              label={t(isNew ? 'stepSheet.add' : 'stepSheet.apply')}
              onPress={submitStep}
            />
          </ActionBar>
        </AfterFirstFrame>
      </Animated.View>
      {isConfirmingDiscard && (
        <DiscardDialog onCancel={() => setIsConfirmingDiscard(false)} onConfirm={onClose} />
      )}
    </Modal>
  );
}
