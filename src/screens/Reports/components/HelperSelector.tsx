import { useState, type ReactElement } from 'react';

import { ColorDot } from '../../../components/ColorDot';
import { OptionSheet, type SelectOption } from '../../../components/fields/OptionSheet';
import { Icon } from '../../../components/Icon';
import { joinLabels } from '../../../components/joinLabels';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../../constants/typography';
import { moveMatchesToFront } from '../../../core/collections';
import type { Helper } from '../../../core/schema';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { useHelper, useHelpers } from '../../../hooks/useAppData';

interface HelperSelectorProps {
  helperId: string | undefined;
  onChange: (helperId: string | undefined) => void;
}

const ALL_HELPERS_OPTION = { value: null, label: 'All helpers' };

function listOptions(helpers: readonly Helper[]): SelectOption<string | null>[] {
  const sortedHelpers = moveMatchesToFront(helpers, (helper) => !helper.archived);
  const helperOptions = sortedHelpers.map(({ id, name, color, category, location, archived }) => ({
    value: id,
    label: name,
    caption: joinLabels([category, location, archived && 'Archived'], ' · '),
    dotColor: color,
  }));
  return [ALL_HELPERS_OPTION, ...helperOptions];
}

export function HelperSelector({ helperId, onChange }: HelperSelectorProps): ReactElement {
  const styles = useStyles();
  const helpers = useHelpers();
  const helper = useHelper(helperId);
  const [isListOpen, setIsListOpen] = useState(false);
  const label = helper?.name ?? ALL_HELPERS_OPTION.label;
  return (
    <>
      <Pressable
        accessibilityLabel={`Report for: ${label}`}
        onPress={() => setIsListOpen(true)}
        style={styles.pill}
      >
        {helper ? (
          <ColorDot color={helper.color} />
        ) : (
          <Icon name="people" size="sm" color="primary" />
        )}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-down" size="xs" color="muted" />
      </Pressable>
      {isListOpen ? (
        <OptionSheet
          title="Report for"
          options={listOptions(helpers)}
          value={helperId ?? null}
          onChange={(value) => onChange(value ?? undefined)}
          onClose={() => setIsListOpen(false)}
        />
      ) : null}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    maxWidth: '52%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
