import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { useAppStore, useDeferredStore, useServices } from '@/state/AppModelContext';

import { useStyles } from './HomeScreen.styles';

export function PromptTile({ onPaste }: { onPaste: (text: string) => void }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { system } = useServices();
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const firstLine = /\S.*/.exec(useDeferredStore('compose').text)?.[0];

  async function pasteClipboard(): Promise<void> {
    const text = await system.readClipboardText();
    if (text.trim() === '') showMessage({ text: t('home.clipboardEmpty') });
    else onPaste(text);
  }

  return (
    <View style={styles.tile}>
      <ThemedText variant="title" color="onAccent" role="heading" style={styles.question}>
        {t('home.question')}
      </ThemedText>
      <View style={styles.promptField}>
        <Touchable
          onPress={() => navigation.navigate('Compose', { input: 'keyboard' })}
          style={styles.promptText}
        >
          <ThemedText color={firstLine ? 'text' : 'textMuted'} numberOfLines={1}>
            {firstLine ?? t('home.describe')}
          </ThemedText>
        </Touchable>
        <RoundButton
          icon="microphone"
          label={t('dictation.start')}
          onPress={() => navigation.navigate('Compose', { input: 'microphone' })}
        />
      </View>
      <PillButton
        isSmall
        tone="onAccent"
        icon="content-paste"
        label={t('home.paste')}
        onPress={() => void pasteClipboard()}
      />
    </View>
  );
}
