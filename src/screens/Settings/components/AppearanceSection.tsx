import type { ReactElement } from 'react';

import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import type { Option } from '../../../components/option';
import { SectionHeading } from '../../../components/SectionHeading';
import { SettingsGroup } from '../../../components/settings/SettingsGroup';
import { SettingsRow } from '../../../components/settings/SettingsRow';
import type { ThemePreference } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTheme } from '../../../hooks/useTheme';
import { updateSettings } from '../../../state/commands/settings';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const runtime = useRuntime();
  const { themePreference } = useSettings();
  const isDark = useTheme().colorScheme === 'dark';
  return (
    <>
      <SectionHeading icon="color-palette-outline" title="Appearance" />
      <SettingsGroup>
        <SettingsRow
          icon={isDark ? 'moon' : 'sunny'}
          tone={isDark ? 'primary' : 'warning'}
          title="Theme"
          subtitle={
            themePreference === 'system' ? 'Follows your phone' : `Always ${themePreference}`
          }
        >
          <SegmentedControl
            accessibilityLabel="Theme"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={(value) => updateSettings(runtime, { themePreference: value })}
          />
        </SettingsRow>
      </SettingsGroup>
    </>
  );
}
