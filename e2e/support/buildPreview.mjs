import { chromium } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Opens the preview once, so that no test's timeout includes the first bundling. */
export default async function buildPreview(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    const bundleResponse = page.waitForResponse(/\.bundle/, { timeout: BUILD_TIMEOUT_MS });
    await page.goto(baseURL, { timeout: BUILD_TIMEOUT_MS, waitUntil: 'commit' });
    const response = await bundleResponse;
    if (!response.ok())
      throw new Error(
        `Bundling failed: ${(await fetch(response.url()).then((retry) => retry.text())).slice(0, 2000)}`,
      );
  } finally {
    await browser.close();
  }
}
