import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { DefaultRestRow } from '@/components/DefaultRestRow';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { BUILT_IN_COMBOS } from '@/core/cues/combos';
import { t } from '@/i18n';
import { useAppStore, useServices } from '@/state/AppModelContext';

import { CueSettings } from './CueSettings';
import { DeleteAllButton } from './DeleteAllButton';
import { SettingSwitch } from './SettingSwitch';
import { ThemeSwatches } from './ThemeSwatches';
import { useDeviceStatus } from './useDeviceStatus';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { system } = useServices();
  const { areNotificationsDenied, missingLanguages } = useDeviceStatus();
  const customCount = useAppStore('combos', (state) => state.customCombos.length);

  return (
    <Screen header={<ScreenHeader leading="menu" title={t('settings.title')} />}>
      <ScrollBody>
        {areNotificationsDenied && (
          <Notice
            icon="bell-off-outline"
            title={t('settings.notificationsOff')}
            detail={t('settings.notificationsOffDetail')}
          >
            <PillButton
              isSmall
              label={t('action.openSystemSettings')}
              onPress={() => system.openSettings()}
            />
          </Notice>
        )}

        <SectionTitle text={t('settings.section.cues')} />
        <CueSettings missingLanguages={missingLanguages} />

        <SectionTitle text={t('settings.section.theme')} />
        <ThemeSwatches />

        <SectionTitle text={t('settings.section.duringWorkout')} />
        <Card hasRows>
          <SettingSwitch name="keepAwake" />
          <SettingSwitch name="autoDim" detail={t('settings.autoDimDetail')} />
          <SettingSwitch name="shakeToPause" detail={t('settings.shakeDetail')} />
          <SettingSwitch name="backgroundCuesOn" detail={t('settings.backgroundCuesDetail')} />
        </Card>

        <SectionTitle text={t('settings.section.workouts')} />
        <Card hasRows>
          <DefaultRestRow />
          <Touchable onPress={() => navigation.navigate('Combos')}>
            <ListRow
              title={t('combos.title')}
              detail={t('combos.summary', { builtInCount: BUILT_IN_COMBOS.length, customCount })}
              trailing={<Icon name="chevron-right" color="textMuted" />}
            />
          </Touchable>
        </Card>

        <SectionTitle text={t('settings.section.privacy')} />
        <Card hasRows>
          <SettingSwitch name="analyticsOn" detail={t('settings.analyticsDetail')} />
          <SettingSwitch name="crashReportsOn" detail={t('settings.crashReportsDetail')} />
          <DeleteAllButton />
        </Card>

        <ThemedText variant="detail" color="textMuted" isCentered>
          {t('settings.version', { version: system.appVersion })}
        </ThemedText>
      </ScrollBody>
    </Screen>
  );
}
