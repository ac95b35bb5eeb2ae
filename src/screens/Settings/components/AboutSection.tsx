import type { ReactElement } from 'react';

import { version } from '../../../../package.json';
import { SectionHeading } from '../../../components/SectionHeading';
import { SettingsGroup } from '../../../components/settings/SettingsGroup';
import { SettingsRow } from '../../../components/settings/SettingsRow';

export function AboutSection(): ReactElement {
  return (
    <>
      <SectionHeading icon="information-circle-outline" title="About" />
      <SettingsGroup>
        <SettingsRow
          icon="shield-checkmark-outline"
          tone="success"
          title="Privacy"
          subtitle="Your data stays on this phone unless you share it. There is no account, no tracking and no advertising."
        />
        <SettingsRow icon="home-outline" title="Wagenest" subtitle={`Version ${version}`} />
      </SettingsGroup>
    </>
  );
}
