import { createStore, type StoreApi } from 'zustand';

import { t } from '@/i18n';

import type { MessageState } from './messageStore';

export interface ComposeState {
  text: string;
  setText: (text: string) => void;
  appendLine: (line: string) => void;
  /** Sets the text and, if that discards other text, offers Undo. */
  replaceText: (text: string) => void;
}

/** Keeps the Compose text across navigation. For privacy, it is never written to storage. */
export function createComposeStore(
  showMessage: MessageState['showMessage'],
): StoreApi<ComposeState> {
  return createStore<ComposeState>((set, get) => ({
    text: '',
    setText: (text) => set({ text }),
    appendLine: (line) => set({ text: `${get().text.trimEnd()}\n${line}`.trimStart() }),
    replaceText: (text) => {
      const previousText = get().text;
      set({ text });
      if (previousText.trim() === '' || previousText === text) return;
      showMessage({
        text: t(text === '' ? 'compose.cleared' : 'compose.replaced'),
        action: { label: t('action.undo'), onPress: () => set({ text: previousText }) },
      });
    },
  }));
}
