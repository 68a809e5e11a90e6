import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { SPACE } from '@/theme/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { SectionTitle } from './SectionTitle';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ExampleListProps {
  examples: string[];
  onSelect: (example: string) => void;
}

export function ExampleList({ examples, onSelect }: ExampleListProps): ReactNode {
  return (
    <>
      <SectionTitle text={t('examples.title')} />
      <Card hasRows>
        {examples.map((example) => (
          <Touchable
            key={example}
            aria-label={example}
            onPress={() => onSelect(example)}
            style={styles.row}
          >
            <ThemedText style={styles.text}>{example}</ThemedText>
            <Icon name="arrow-top-right" size={20} color="accent" />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingVertical: 15 },
  text: { flex: 1 },
});
