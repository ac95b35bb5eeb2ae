import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { ICON_TILE_SIZE, IconTile } from '../IconTile';
import { joinLabels } from '../joinLabels';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/tokens';
import { useBusyAction } from '../../hooks/useBusyAction';

export const SETTINGS_TEXT_INDENT = SPACING.lg + ICON_TILE_SIZE + SPACING.md;

interface RowLabelProps {
  icon: IconName;
  title: string;
  subtitle: string;
  tone?: Tone;
}

/** A row that only informs, or that has its control (`children`) below the label. */
export function SettingsRow({
  children,
  ...labelProps
}: RowLabelProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.line}>
        <RowLabel {...labelProps} />
      </View>
      {children}
    </View>
  );
}

/** While a promise that `onPress` returns is pending, the row ignores presses. */
export function SettingsButtonRow({
  onPress,
  ...labelProps
}: RowLabelProps & { onPress: () => unknown }): ReactElement {
  const { isBusy, runAction } = useBusyAction(onPress);
  return (
    <Pressable
      accessibilityLabel={joinLabels([labelProps.title, labelProps.subtitle])}
      aria-busy={isBusy}
      onPress={runAction}
      style={[styles.row, styles.line]}
    >
      <RowLabel {...labelProps} />
      <Icon name="chevron-forward" color={labelProps.tone === 'danger' ? 'danger' : 'muted'} />
    </Pressable>
  );
}

function RowLabel({ icon, title, subtitle, tone }: RowLabelProps): ReactElement {
  return (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
