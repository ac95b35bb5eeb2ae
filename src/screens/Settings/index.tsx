import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { AboutSection } from './components/AboutSection';
import { AppearanceSection } from './components/AppearanceSection';
import { DataSection } from './components/DataSection';
import { PaySection } from './components/PaySection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <PaySection />
        <AppearanceSection />
        <DataSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
