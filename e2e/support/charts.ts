import { expect, type Locator } from '@playwright/test';

/** How many pixels of a picture are within a shade of each `#RRGGBB` colour. */
async function countPixels({
  png,
  colours,
}: {
  png: string;
  colours: string[];
}) {
  const image = new Image();
  image.src = `data:image/png;base64,${png}`;
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext(
    '2d',
  )!;
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, image.width, image.height);
  return colours.map(colour => {
    const channels = [1, 3, 5].map(at =>
      parseInt(colour.slice(at, at + 2), 16),
    );
    let count = 0;
    for (let pixel = 0; pixel < data.length; pixel += 4) {
      if (
        channels.every((want, at) => Math.abs(data[pixel + at]! - want) < 6)
      ) {
        count += 1;
      }
    }
    return count;
  });
}

/** Waits until the chart's canvas shows each of these `#RRGGBB` colours at full strength. */
export async function expectDrawn(chart: Locator, colours: string[]) {
  await chart.scrollIntoViewIfNeeded();
  const missing = async () => {
    const png = (await chart.locator('canvas').screenshot()).toString('base64');
    const counts = await chart.page().evaluate(countPixels, { png, colours });
    return colours.filter((_, index) => counts[index]! < 20);
  };
  await expect.poll(missing, { message: 'colours not drawn' }).toEqual([]);
}
