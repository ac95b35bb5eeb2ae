import { androidWidgetModule } from './androidWidgetModule';

import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { androidWidgetBridge } from '../../src/widgets/android/androidWidgetBridge';
import { WIDGET_NAMES } from '../../src/widgets/android/widgetConstants';
import { createWidgetTaskHandler } from '../../src/widgets/android/widgetTaskHandler';
import type { FakeServices } from '../fakes/createFakeServices';
import { isToggleLabel, type WidgetSize, type WidgetTheme, type WidgetView } from './homeScreen';

interface WidgetNode {
  props: Record<string, any>;
  children: WidgetNode[];
}

function flattenTree(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(flattenTree)];
}

/** Runs the real task handler through the library's headless task and tree builder. */
export function createAndroidHomeScreen() {
  const drawnTrees = new Map<string, Record<WidgetTheme, WidgetNode>>();
  let runHeadlessTask: (taskData: object) => Promise<void>;

  function getWidgetInfo(widgetName: string) {
    return { widgetName, widgetId: 1, width: 320, height: 170 };
  }

  androidWidgetModule.getWidgetInfo.mockImplementation(async (name) => [getWidgetInfo(name)]);
  androidWidgetModule.drawWidgetById.mockImplementation((trees, name) =>
    drawnTrees.set(name, trees),
  );

  function connectServices(services: FakeServices) {
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, provideTask) => {
      runHeadlessTask = provideTask();
    });
    Object.assign(services, { widgetBridge: androidWidgetBridge });
    registerWidgetTaskHandler(createWidgetTaskHandler(services));
  }

  function listNodeProps(size: WidgetSize, theme: WidgetTheme = 'light') {
    const trees = drawnTrees.get(WIDGET_NAMES[size]);
    if (!trees) throw new Error(`the ${size} widget has not been drawn`);
    return flattenTree(trees[theme]).map((node) => node.props);
  }

  function readWidget(size: WidgetSize, theme?: WidgetTheme): WidgetView {
    const nodeProps = listNodeProps(size, theme);
    return {
      texts: nodeProps
        .filter((props) => props.fontFamily !== 'Ionicons')
        .flatMap((props) => props.text ?? []),
      accessibilityLabels: nodeProps.flatMap((props) => props.accessibilityLabel ?? []),
      backgroundColor: nodeProps[0]?.backgroundColor,
      url: nodeProps[0]?.clickActionData.uri,
    };
  }

  function sendEvent(widgetAction: string, clickAction?: string, clickActionData?: object) {
    return runHeadlessTask({
      ...getWidgetInfo(WIDGET_NAMES.medium),
      widgetAction,
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    });
  }

  async function pressToggle(helperName: string) {
    const toggle = listNodeProps('medium').find((props) =>
      isToggleLabel(props.accessibilityLabel, helperName),
    );
    if (!toggle) throw new Error(`the widget has no toggle for helperName ${helperName}`);
    await sendEvent('WIDGET_CLICK', toggle.clickAction, toggle.clickActionData);
  }

  return { connectServices, readWidget, pressToggle, sendEvent };
}
