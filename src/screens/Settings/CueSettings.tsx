import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { Notice } from '@/components/Notice';
import { Picker } from '@/components/Picker';
import { ThemedText } from '@/components/ThemedText';
import { resolveCueLanguage } from '@/core/cues/cueLanguage';
import { VOICES } from '@/core/cues/voices';
import type { Language } from '@/core/language';
import { CUE_LANGUAGES, HAPTIC_STRENGTHS, VOICE_CHARACTERS, type Settings } from '@/core/settings';
import { getCueTranslator, t } from '@/i18n';
import { useAppStore, useServices } from '@/state/AppModelContext';

import { useStyles } from './SettingsScreen.styles';
import { SettingSwitch } from './SettingSwitch';

export function CueSettings({ missingLanguages }: { missingLanguages: Language[] }): ReactNode {
  const styles = useStyles();
  const { haptics, speech, system } = useServices();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const missingLanguageNames = missingLanguages
    .filter((language) => settings.cueLanguage === 'auto' || settings.cueLanguage === language)
    .map((language) => t(`language.${language}`));

  function changeVoice(changes: Partial<Settings>): void {
    updateSettings(changes);
    const { cueLanguage, voiceCharacter } = { ...settings, ...changes };
    const language = resolveCueLanguage([], 0, cueLanguage, system.getLanguageCode());
    const text = getCueTranslator(language)('sample');
    speech.speak({ ...VOICES[voiceCharacter], text, language, whenBusy: 'interrupt' });
  }

  function changeHaptics(strength: Settings['haptics']): void {
    updateSettings({ haptics: strength });
    if (strength !== 'off') haptics.pulse(strength);
  }

  return (
    <>
      <Card hasRows>
        <SettingSwitch name="voiceOn" />
        <Picker
          variant="row"
          label={t('settings.voiceCharacter')}
          options={VOICE_CHARACTERS}
          value={settings.voiceCharacter}
          formatOption={(character) => t(`settings.character.${character}`)}
          onChange={(voiceCharacter) => changeVoice({ voiceCharacter })}
        />
        <Picker
          variant="row"
          label={t('settings.cueLanguage')}
          detail={t('settings.cueLanguageDetail')}
          options={CUE_LANGUAGES}
          value={settings.cueLanguage}
          formatOption={(language) => t(`language.${language}`)}
          onChange={(cueLanguage) => changeVoice({ cueLanguage })}
        />
        <SettingSwitch name="beepsOn" detail={t('settings.beepsDetail')} />
        <View style={styles.hapticsRow}>
          <ThemedText variant="rowTitle">{t('settings.haptics')}</ThemedText>
          <View style={styles.hapticsChoices}>
            <ChoiceGroup
              variant="segments"
              label={t('settings.haptics')}
              options={HAPTIC_STRENGTHS}
              value={settings.haptics}
              formatOption={(strength) => t(`settings.hapticStrength.${strength}`)}
              onChange={changeHaptics}
            />
          </View>
        </View>
      </Card>
      {settings.voiceOn && missingLanguageNames.length > 0 && (
        <Notice
          icon="account-voice-off"
          title={t('settings.missingVoices', { languages: missingLanguageNames.join(', ') })}
          detail={t('settings.missingVoicesDetail')}
        />
      )}
    </>
  );
}
