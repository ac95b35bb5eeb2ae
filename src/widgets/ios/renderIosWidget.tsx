import {
  Button,
  Circle,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  buttonStyle,
  containerBackground,
  contentShape,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  shapes,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { AttendanceModel, MessageModel, WidgetHelper } from '../widgetModel';
import type { WidgetProps } from './widgetProps';

type Font = Parameters<typeof font>[0];

/**
 * Draws both sizes. Babel turns this function into a source string that the widget extension
 * evaluates, with the exports of @expo/ui as its only imports. Everything else must be declared
 * inside it or come from `props`. Avoid array spread and rest syntax: they compile to helper calls.
 */
export function renderIosWidget(props: WidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';

  const { ICON_SIZE, MIN_TOUCH_SIZE, PALETTES, RADIUS, SPACING } = props.constants;
  const { PRESENT_STATUSES, STATUS_PRESENTATIONS, STATUS_SYMBOLS, TODAY_URL } = props.constants;
  const DOT_SIZE = 8;
  const FIGURE_FONT: Font = { size: 42, weight: 'bold' };
  const LABEL_FONT: Font = { textStyle: 'footnote', weight: 'semibold' };
  const CAPTION_FONT: Font = { textStyle: 'caption' };
  const colors = PALETTES[environment.colorScheme ?? 'light'];

  /** Returns the props to merge into the entry. The date is the clock's, not the entry's. */
  function appendPendingAction(helperId: string): Pick<WidgetProps, 'pendingActions'> {
    const now = new Date();
    const dateParts = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
    return {
      pendingActions: props.pendingActions.concat({
        id: `${now.getTime()}-${Math.random()}`,
        helperId,
        date: dateParts.map((part) => String(part).padStart(2, '0')).join('-'),
        status: 'present',
        createdAt: now.toISOString(),
      }),
    };
  }

  /** Shows the taps that the app has not drained yet. */
  function applyPendingActions(model: AttendanceModel): AttendanceModel {
    const dayActions = props.pendingActions.filter((action) => action.date === model.date);
    const tappedHelperIds = new Set(dayActions.map((action) => action.helperId));
    const newlyPresentHelpers = model.visibleHelpers.filter(
      ({ id, status }) => tappedHelperIds.has(id) && !PRESENT_STATUSES.includes(status),
    );
    return {
      ...model,
      presentCount: model.presentCount + newlyPresentHelpers.length,
      visibleHelpers: model.visibleHelpers.map((helper) =>
        tappedHelperIds.has(helper.id) ? { ...helper, status: 'present' } : helper,
      ),
    };
  }

  function renderText(text: string, textFont: Font, color: string, maxLines = 1): JSX.Element {
    return (
      <Text modifiers={[font(textFont), foregroundStyle(color), lineLimit(maxLines)]}>{text}</Text>
    );
  }

  function createTint(color: string, cornerRadius: number): ReturnType<typeof background> {
    return background(color, shapes.roundedRectangle({ cornerRadius }));
  }

  function renderHeader(model: AttendanceModel, caption?: string): JSX.Element {
    return (
      <HStack spacing={SPACING.xs} modifiers={[minimumScaleFactor(0.8)]}>
        {renderText(model.dateLabel, LABEL_FONT, colors.text)}
        <Spacer minLength={0} />
        {caption ? renderText(caption, CAPTION_FONT, colors.muted) : null}
        <HStack
          modifiers={[
            padding({ horizontal: SPACING.sm, vertical: SPACING.xxs }),
            createTint(colors.tints.primary, RADIUS.tag),
          ]}
        >
          {renderText(model.currencySymbol, LABEL_FONT, colors.primary)}
        </HStack>
      </HStack>
    );
  }

  /** A present helper has no button, so that tap opens Today, where corrections are made. */
  function renderToggle({ id, name, status }: WidgetHelper): JSX.Element {
    const { label, tone } = STATUS_PRESENTATIONS[status];
    const actionLabel = status === 'present' ? 'Open Today' : 'Mark present';
    const icon = (
      <Image
        systemName={STATUS_SYMBOLS[status]}
        size={ICON_SIZE.lg}
        color={colors[tone]}
        modifiers={[
          frame({ minWidth: MIN_TOUCH_SIZE, maxHeight: Infinity }),
          contentShape(shapes.rectangle()),
          accessibilityLabel(`${name}, ${label}. ${actionLabel}`),
        ]}
      />
    );
    if (status === 'present') return icon;
    return (
      <Button
        target={id}
        onPress={() => appendPendingAction(id)}
        modifiers={[buttonStyle('plain')]}
      >
        {icon}
      </Button>
    );
  }

  function renderHelperTile(helper: WidgetHelper): JSX.Element {
    const { label, tone } = STATUS_PRESENTATIONS[helper.status];
    const dotModifiers = [
      foregroundStyle(helper.color),
      frame({ width: DOT_SIZE, height: DOT_SIZE }),
    ];
    return (
      <HStack
        key={helper.id}
        spacing={0}
        modifiers={[padding({ leading: SPACING.md }), createTint(colors.tints[tone], RADIUS.field)]}
      >
        <VStack alignment="leading" spacing={0}>
          {renderText(helper.name, LABEL_FONT, colors.text)}
          <HStack spacing={SPACING.xs}>
            <Circle modifiers={dotModifiers} />
            {renderText(label, CAPTION_FONT, colors[tone])}
          </HStack>
        </VStack>
        <Spacer minLength={0} />
        {renderToggle(helper)}
      </HStack>
    );
  }

  function renderMediumWidget(model: AttendanceModel): JSX.Element {
    const { presentCount, helperCount, hiddenHelperCount, visibleHelpers } = model;
    const moreText = hiddenHelperCount > 0 ? ` · +${hiddenHelperCount} more` : '';
    const tiles = visibleHelpers.map(renderHelperTile);
    const columnCount = tiles.length > 2 ? 2 : 1;
    return (
      <VStack spacing={SPACING.xs}>
        {renderHeader(model, `${presentCount} of ${helperCount} present${moreText}`)}
        <HStack spacing={SPACING.xs}>{tiles.slice(0, columnCount)}</HStack>
        <HStack spacing={SPACING.xs}>{tiles.slice(columnCount)}</HStack>
      </VStack>
    );
  }

  function renderSmallWidget(model: AttendanceModel): JSX.Element {
    const { presentCount, helperCount } = model;
    const countColor = presentCount > 0 ? colors.success : colors.muted;
    return (
      <VStack spacing={0} modifiers={[padding({ bottom: SPACING.xs })]}>
        {renderHeader(model)}
        <VStack spacing={0} modifiers={[minimumScaleFactor(0.4), frame({ maxHeight: Infinity })]}>
          {renderText(`${presentCount} of ${helperCount}`, FIGURE_FONT, countColor)}
          {renderText('present', CAPTION_FONT, colors.muted)}
        </VStack>
        <ProgressView value={presentCount / helperCount} modifiers={[tint(colors.success)]} />
      </VStack>
    );
  }

  function renderMessage({ title, message }: MessageModel): JSX.Element {
    return (
      <VStack spacing={SPACING.xs} modifiers={[multilineTextAlignment('center')]}>
        <Image systemName="person.2" size={ICON_SIZE.lg} color={colors.primary} />
        {renderText(title, LABEL_FONT, colors.text)}
        {renderText(message, CAPTION_FONT, colors.muted, 2)}
      </VStack>
    );
  }

  function renderContent(): JSX.Element {
    if (props.model.kind === 'message') return renderMessage(props.model);
    const model = applyPendingActions(props.model);
    const isSmall = environment.widgetFamily === 'systemSmall';
    return isSmall ? renderSmallWidget(model) : renderMediumWidget(model);
  }

  return (
    <VStack
      modifiers={[
        padding({ horizontal: SPACING.lg, vertical: SPACING.md }),
        dynamicTypeSize({ max: 'xxLarge' }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(TODAY_URL),
      ]}
    >
      {renderContent()}
    </VStack>
  );
}
