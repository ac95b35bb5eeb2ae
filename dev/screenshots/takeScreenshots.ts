// Usage: npm run screenshots -- [--scene <regex>] [--viewport 320x640]... [--scale 1]
//                               [--output <directory>] [--url <running dev server>]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { ViewportSize } from 'playwright-core';

import { captureScene } from './captureScene';
import { launchChromium } from './launchChromium';
import type { Scene } from './scene';
import { type DevServer, startDevServer } from './startDevServer';

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    viewport: { type: 'string', multiple: true, default: ['390x844'] },
    scale: { type: 'string', default: '2' },
    output: { type: 'string', default: 'build/screenshots' },
    url: { type: 'string' },
  },
});

function parseViewport(text: string): ViewportSize {
  const match = /^(\d+)x(\d+)$/.exec(text);
  if (!match) throw new Error(`--viewport must have the form 390x844, received "${text}"`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

async function findScenes(namePattern: RegExp): Promise<Scene[]> {
  const fileNames = readdirSync(path.join(__dirname, 'scenes'));
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./scenes/${fileName}`)),
  );
  const scenes = modules
    .flatMap((module) => module.scenes)
    .filter(({ name }) => namePattern.test(name));
  if (scenes.length === 0) throw new Error(`no scene name matches --scene ${namePattern}`);
  return scenes;
}

async function takeScreenshots(): Promise<void> {
  const viewports = options.viewport.map(parseViewport);
  const scenes = await findScenes(new RegExp(options.scene));
  const browser = await launchChromium();
  const server: DevServer = options.url ? { url: options.url } : await startDevServer();

  try {
    for (const scene of scenes) {
      for (const viewport of viewports) {
        const errors = await captureScene(browser, scene, {
          serverUrl: server.url,
          viewport,
          scale: Number(options.scale),
          outputDirectory: options.output,
        });
        const outcome = errors.length === 0 ? 'ok' : 'FAILED';
        console.log(
          [`${outcome} ${scene.name} ${viewport.width}x${viewport.height}`, ...errors].join('\n  '),
        );
        if (errors.length > 0) process.exitCode = 1;
      }
    }
  } finally {
    server.stopServer?.();
    await browser.close();
  }
}

void takeScreenshots();
