import { mkdir } from 'node:fs/promises';
import { LOCALES } from '@dalmasil/saju/types';
import { commerceTest as test } from '../browser/commerceFixtures';
import { type Look, LOOKS, photograph, wear } from './camera';
import { DEV_TOURS, TOURS, walk } from './catalogue';
import { contactSheet, type Frame } from './contactSheet';
import { keepForReadme } from './readmeSheets';

for (const [name, tour] of Object.entries({ ...TOURS, ...DEV_TOURS })) {
  for (const locale of LOCALES) {
    test(`${name}.${locale}`, async ({ stack, shopper }, { project }) => {
      const sheets = new Map(Object.keys(LOOKS).map((look) => [look as Look, [] as Frame[]]));
      await walk(tour, {
        stack,
        locale,
        phone: shopper,
        async visit(scene) {
          for (const [look, frames] of sheets) {
            await wear(scene.page, look);
            frames.push(...(await photograph(scene)));
          }
          await wear(scene.page, '320-light');
        },
      });

      for (const [look, frames] of sheets) {
        await mkdir(`screenshots/${look}`, { recursive: true });
        await (await contactSheet(frames)).toFile(`screenshots/${look}/${name}.${locale}.png`);
        await keepForReadme(project.outputDir, `${look}/${name}.${locale}`, frames);
      }
    });
  }
}
