import { createStore, type StoreApi } from 'zustand';

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface MessageState {
  message: (Message & { id: number }) | null;
  isVisible: boolean;
  showMessage: (message: Message) => void;
  hideMessage: () => void;
}

/** Holds the one transient message that the snackbar shows. */
export function createMessageStore(): StoreApi<MessageState> {
  return createStore<MessageState>((set, get) => ({
    message: null,
    isVisible: false,
    showMessage: (message) =>
      set({ message: { ...message, id: (get().message?.id ?? 0) + 1 }, isVisible: true }),
    hideMessage: () => {
      if (get().isVisible) set({ isVisible: false });
    },
  }));
}
