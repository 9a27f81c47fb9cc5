import path from 'node:path';

import { test } from '../support/test';
import { connectAppDriver } from './app-driver';
import { parseOptions } from './options';
import { SCENE_GROUPS } from './scenes';
import { DEVICE_SIZES, SCHEMES, SIZES } from './sizes';

const options = parseOptions(JSON.parse(process.env.CAPTURE_ARGUMENTS ?? '[]'));

for (const group of SCENE_GROUPS) {
  const sizeNames = (group.sizes ?? DEVICE_SIZES).filter((name) =>
    options.sizeNames.includes(name),
  );
  const schemes = (group.schemes ?? SCHEMES).filter((name) => options.schemes.includes(name));
  const scenes = Object.entries(group.scenes)
    .map(([name, reachScene]) => ({
      name: `${group.name}-${name}`,
      reachScene,
      refreshScene: group.refreshers?.[name],
    }))
    .filter(({ name }) => options.scenePattern.test(name));
  if ([sizeNames, schemes, scenes].some((list) => list.length === 0)) continue;

  test(group.name, async ({ launchApp }) => {
    const page = await launchApp({
      // Reduced motion skips transitions, so a screenshot never catches one halfway.
      contextOptions: { reducedMotion: 'reduce' },
      // With E2E_APP_URL on a bundler, an edit would otherwise reload the page.
      prepare: (page) => page.routeWebSocket(/\/(hot|message)/, () => {}),
    });
    const app = await connectAppDriver(page);

    for (const { name, reachScene, refreshScene } of scenes) {
      await test.step(name, async () => {
        await app.reset();
        await app.setSize(SIZES[sizeNames[0]]);
        await reachScene(app);
        for (const sizeName of sizeNames) {
          await app.setSize(SIZES[sizeName]);
          for (const scheme of schemes) {
            await page.emulateMedia({ colorScheme: scheme });
            await refreshScene?.(app);
            await app.waitUntilRendered();
            const fileName = `${name}.${sizeName}.${scheme}.png`;
            await page.screenshot({
              path: path.join(options.outputDirectory, fileName),
              animations: 'disabled',
            });
          }
        }
      });
    }
  });
}
