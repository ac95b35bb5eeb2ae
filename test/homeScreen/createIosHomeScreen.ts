import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetTimelineEntry } from 'expo-widgets';

import type { Clock } from '../../src/services/types';
import { createIosWidgetBridge } from '../../src/widgets/ios/iosWidgetBridge';
import { renderIosWidget } from '../../src/widgets/ios/renderIosWidget';
import type { WidgetProps } from '../../src/widgets/ios/widgetProps';
import type { FakeServices } from '../fakes/createFakeServices';
import { isToggleLabel, type WidgetSize, type WidgetTheme, type WidgetView } from './homeScreen';

/** The views of the layout. Each must be one that expo-widgets' ViewRenderer.swift supports. */
const VIEW_NAMES = [
  'Button',
  'Circle',
  'HStack',
  'Image',
  'ProgressView',
  'Spacer',
  'Text',
  'VStack',
];

interface WidgetNode {
  type: string;
  props: Record<string, any>;
}

function createNode(type: string, props: object): WidgetNode {
  return { type, props };
}

function flattenTree(node: WidgetNode): WidgetNode[] {
  const children = [node.props.children].flat(Infinity).filter((child) => child?.type);
  return [node, ...children.flatMap(flattenTree)];
}

function listModifiers(root: WidgetNode, modifierType: string) {
  return flattenTree(root)
    .flatMap((node) => node.props.modifiers ?? [])
    .filter((modifier) => modifier.$type === modifierType);
}

/** Copies `value` as UserDefaults does, which rejects null. */
function copyPropertyList<T>(value: T): T {
  const text = JSON.stringify(value, (key, item) => {
    if (item === null || item === undefined) throw new Error(`${key} must not be ${item}`);
    return item;
  });
  return JSON.parse(text);
}

/** Evaluates the compiled layout source in an empty context, as the widget extension does. */
function compileLayout(clock: Clock): (props: WidgetProps, environment: object) => WidgetNode {
  return runInNewContext(`(${renderIosWidget})`, {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
    Date: function FakeDate() {
      return clock.getNow();
    },
  });
}

export function createIosHomeScreen() {
  let timeline: WidgetTimelineEntry<WidgetProps>[] = [];
  let clock: Clock;

  function connectServices(services: FakeServices) {
    const widgetBridge = createIosWidgetBridge({
      getTimeline: async () => timeline,
      updateTimeline(entries) {
        timeline = entries.map(({ date, props }) => ({ date, props: copyPropertyList(props) }));
      },
    });
    Object.assign(services, { widgetBridge });
    clock = services.clock;
  }

  function getCurrentEntry() {
    const entry = timeline.findLast(({ date }) => date <= clock.getNow());
    if (!entry) throw new Error(`the timeline has no entry for ${clock.getNow()}`);
    return entry;
  }

  function renderEntry(props: WidgetProps, size: WidgetSize, colorScheme: WidgetTheme = 'light') {
    const widgetFamily = size === 'small' ? 'systemSmall' : 'systemMedium';
    return compileLayout(clock)(props, { widgetFamily, colorScheme });
  }

  function readWidget(size: WidgetSize, theme?: WidgetTheme): WidgetView {
    const root = renderEntry(getCurrentEntry().props, size, theme);
    return {
      texts: flattenTree(root)
        .filter((node) => node.type === 'Text')
        .map((node) => node.props.children),
      accessibilityLabels: listModifiers(root, 'accessibilityLabel').map(({ label }) => label),
      backgroundColor: listModifiers(root, 'containerBackground')[0].style.color,
      url: listModifiers(root, 'widgetURL')[0].url,
    };
  }

  /** `entry` is the one on screen. WidgetKit can be late to replace it. */
  async function pressToggle(helperName: string, entry = getCurrentEntry()) {
    const toggle = flattenTree(renderEntry(entry.props, 'medium'))
      .filter((node) => node.type === 'Button')
      .find((node) =>
        isToggleLabel(listModifiers(node, 'accessibilityLabel')[0].label, helperName),
      );
    if (!toggle) throw new Error(`the widget has no toggle for helperName ${helperName}`);
    entry.props = copyPropertyList({ ...entry.props, ...toggle.props.onPress() });
  }

  return { connectServices, readWidget, pressToggle, getCurrentEntry };
}
