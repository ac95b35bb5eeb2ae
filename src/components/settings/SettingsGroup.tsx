import { Children, type ReactElement, type ReactNode } from 'react';

import { Card } from '../Card';
import { Divider } from '../Divider';
import { applyAlpha } from '../../constants/colors';
import { BORDER_WIDTH } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { SETTINGS_TEXT_INDENT } from './SettingsRow';

interface SettingsGroupProps {
  isDestructive?: boolean;
  /** One element per row. */
  children: ReactNode;
}

export function SettingsGroup({ isDestructive, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.group, isDestructive && styles.destructiveGroup]}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 ? <Divider indent={SETTINGS_TEXT_INDENT} /> : null}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: 0, padding: 0 },
  destructiveGroup: {
    borderWidth: BORDER_WIDTH.thin,
    borderColor: applyAlpha(colors.danger, 'subtle'),
  },
}));
