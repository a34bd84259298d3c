import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import type { Settings } from '../../store/SettingsStore';
import { useSettings, useStores } from '../../store/StoresContext';
import { Card, Column } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFeedback } from '../../ui/useFeedback';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesCard(): ReactNode {
  const { settings } = useStores();
  const { theme, isVibrationEnabled, isKeepAwakeEnabled } = useSettings();
  const { checkResult, playHaptic } = useFeedback();

  function updateSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void {
    if (checkResult(settings.updateSetting(key, value))) playHaptic('selection');
  }

  return (
    <Card>
      <SectionLabel>Look and feel</SectionLabel>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => updateSetting('theme', value)}
      />
      <Column gap="xs">
        <SwitchRow
          label="Vibration"
          description="For scores, rolls and wins"
          icon={Vibrate}
          isOn={isVibrationEnabled}
          onChange={(isOn) => updateSetting('isVibrationEnabled', isOn)}
        />
        <SwitchRow
          label="Keep screen awake"
          description="While a game is open"
          icon={Lightbulb}
          isOn={isKeepAwakeEnabled}
          onChange={(isOn) => updateSetting('isKeepAwakeEnabled', isOn)}
        />
      </Column>
    </Card>
  );
}
