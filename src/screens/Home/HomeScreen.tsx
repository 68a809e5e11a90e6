import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { EmptyRow } from '@/components/EmptyRow';
import { ExampleList } from '@/components/ExampleList';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { useContentPadding } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { t } from '@/i18n';
import { useWorkoutNavigation } from '@/navigation/useWorkoutNavigation';
import { useAppStore, useDeferredStore } from '@/state/AppModelContext';

import { useStyles } from './HomeScreen.styles';
import { InterruptedRunDialog } from './InterruptedRunDialog';
import { PresetList } from './PresetList';
import { PromptTile } from './PromptTile';
import { SavedWorkoutCard } from './SavedWorkoutCard';
import { ShortcutRow } from './ShortcutRow';

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const contentPadding = useContentPadding(false);
  const { editBlankWorkout } = useWorkoutNavigation();
  const { workouts } = useDeferredStore('workouts');
  const replaceText = useAppStore('compose', (state) => state.replaceText);
  const isEmpty = workouts.length === 0;

  function composeText(text: string): void {
    replaceText(text);
    navigation.navigate('Compose');
  }

  const settingsButton = (
    <RoundButton
      icon="cog-outline"
      label={t('settings.title')}
      fill={null}
      onPress={() => navigation.navigate('Main', { screen: 'Settings' })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          leading="menu"
          title={t('app.name')}
          titleIcon={<BrandMark size={28} />}
          action={settingsButton}
        />
      }
    >
      <FlatList
        data={workouts}
        renderItem={({ item }) => <SavedWorkoutCard workout={item} />}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={[contentPadding, styles.stack]}
        ListHeaderComponent={
          <View style={styles.stack}>
            <PromptTile onPaste={composeText} />
            {isEmpty && (
              <EmptyRow icon="dumbbell" title={t('home.empty')} detail={t('home.emptyDetail')} />
            )}
            <SectionTitle text={t('home.presets')} />
            <PresetList />
            <ShortcutRow />
            {isEmpty ? (
              <ExampleList
                examples={[t('examples.sets'), t('examples.intervals')]}
                onSelect={composeText}
              />
            ) : (
              <SectionTitle text={t('home.saved')} />
            )}
          </View>
        }
        ListFooterComponent={
          <PillButton isSmall icon="plus" label={t('home.build')} onPress={editBlankWorkout} />
        }
      />
      <InterruptedRunDialog />
    </Screen>
  );
}
