import { findChromium } from '@nudge/testkit/programs';
import { chromium } from 'playwright-core';
import { pictures } from './pictures';
import { svg } from './svg';

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const { path, pixels, content, opaque } of pictures) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<body style="margin:0;overflow:hidden">${svg(content, pixels)}</body>`);
    await page.screenshot({ path: `assets/${path}`, omitBackground: !opaque });
    console.log(`assets/${path}`);
  }
} finally {
  await browser.close();
}
