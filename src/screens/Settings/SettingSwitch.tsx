import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import type { Settings } from '@/core/settings';
import { t } from '@/i18n';
import { useAppStore, useSetting } from '@/state/AppModelContext';

type BooleanSettingName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface SettingSwitchProps {
  name: BooleanSettingName;
  detail?: string;
}

export function SettingSwitch({ name, detail }: SettingSwitchProps): ReactNode {
  const isOn = useSetting(name);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <SwitchRow
      label={t(`settings.toggle.${name}`)}
      detail={detail}
      isOn={isOn}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}
