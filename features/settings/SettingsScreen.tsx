import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormatGroup } from '@/components/format/FormatGroup';
import { useValidatedFormat } from '@/components/format/useValidatedFormat';
import { navigateBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingGroup } from '@/components/SettingGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/contexts/ServicesContext';
import { usePlayHaptic } from '@/hooks/usePlayHaptic';
import { useSettings } from '@/hooks/useSettings';
import { spacing } from '@/styles/layout';

import { AboutFooter } from './AboutFooter';

export function SettingsScreen(): ReactElement {
  const { settings: controller, horn } = useServices();
  const settings = useSettings();
  const playHaptic = usePlayHaptic();
  const editor = useValidatedFormat(settings, (values) => void controller.updateSettings(values));

  function handleHornChange(isEnabled: boolean): void {
    void controller.updateSettings({ horn: isEnabled });
    if (isEnabled) horn.play();
    else horn.stop();
  }

  function handleHapticsChange(isEnabled: boolean): void {
    void controller.updateSettings({ haptics: isEnabled });
    // The press itself played no cue, because haptics were still off.
    if (isEnabled) playHaptic('tap');
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="Settings" onBack={navigateBack} />}
      contentStyle={styles.content}
    >
      <FormatGroup title="Defaults for new games" editor={editor} />
      <SettingGroup title="During a game">
        <SwitchRow
          label="Horn"
          hint="Sounds when a period ends"
          value={settings.horn}
          onChange={handleHornChange}
        />
        <SwitchRow
          label="Haptics"
          hint="A tap you can feel for every entry"
          value={settings.haptics}
          onChange={handleHapticsChange}
        />
      </SettingGroup>
      <AboutFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
