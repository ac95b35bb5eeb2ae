import type { FakeServices } from '../fakes/createFakeServices';

export type WidgetSize = 'small' | 'medium';
export type WidgetTheme = 'light' | 'dark';

/** What the platform's native code receives for one widget. */
export interface WidgetView {
  texts: string[];
  accessibilityLabels: string[];
  backgroundColor: string;
  /** The link that a tap outside the toggles opens. */
  url: string;
}

/** A fake home screen that holds both widgets. It replaces only the platform's native code. */
export interface HomeScreen {
  /** Does what the platform's entry point does when a process starts. It mounts no UI. */
  connectServices(services: FakeServices): void;
  readWidget(size: WidgetSize, theme?: WidgetTheme): WidgetView;
  pressToggle(helperName: string): Promise<void>;
}

export function isToggleLabel(label: string | undefined, helperName: string) {
  return (
    label !== undefined && label.startsWith(`${helperName},`) && label.endsWith('Mark present')
  );
}
