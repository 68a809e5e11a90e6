import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { PromptDialog } from '@/components/PromptDialog';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { useAppModel, useAppStore } from '@/state/AppModelContext';

import { useStyles } from './SettingsScreen.styles';

export function DeleteAllButton(): ReactNode {
  const styles = useStyles();
  const { deleteAllData } = useAppModel();
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAllData().then(
      () => showMessage({ text: t('settings.deletedAll') }),
      () => showMessage({ text: t('settings.deleteAllFailed') }),
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('settings.deleteAll')}
        onPress={() => setIsConfirming(true)}
        style={styles.deleteRow}
      >
        <ThemedText variant="rowTitle" color="danger">
          {t('settings.deleteAll')}
        </ThemedText>
        <Icon name="trash-can-outline" color="danger" />
      </Touchable>
      {isConfirming && (
        <PromptDialog
          title={t('settings.deleteAllTitle')}
          detail={t('settings.deleteAllDetail')}
          cancelLabel={t('action.cancel')}
          confirmLabel={t('settings.deleteAllConfirm')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={confirmDeletion}
        />
      )}
    </>
  );
}
