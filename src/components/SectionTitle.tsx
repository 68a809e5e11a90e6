import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText } from './ThemedText';

export function SectionTitle({ text }: { text: string }): ReactNode {
  return (
    <ThemedText variant="overline" color="textMuted" role="heading" style={styles.title}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 8 } });
