import { samplePixel, toGrayImage, toPipeline } from '../../server/src/scanning/image/grayImage.js';
import { sharp } from './sharp.mjs';

const [PHOTO_WIDTH, PHOTO_HEIGHT] = [1500, 2000];

/** Returns the map from a photo pixel, relative to the centre, to a pixel of `page`. */
function createProjection(random, page) {
  const angle = (random.getNumber(2, 12) * random.pickItem([-1, 1]) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const coverage = random.getNumber(0.72, 0.88);
  const scale = Math.max(page.width / PHOTO_WIDTH, page.height / PHOTO_HEIGHT) / coverage;
  const [keystoneX, keystoneY] = [random.getNumber(-7e-5, 7e-5), random.getNumber(-9e-5, 9e-5)];
  return (x, y) => {
    const depthScale = scale / (1 + keystoneX * x + keystoneY * y);
    return [
      page.width / 2 + (x * cos + y * sin) * depthScale,
      page.height / 2 + (y * cos - x * sin) * depthScale,
    ];
  };
}

/** Returns the share of light at a pixel: a shadow with a soft edge, and darker corners. */
function createLighting(random) {
  const direction = random.getNumber(0, 2 * Math.PI);
  const [cos, sin] = [Math.cos(direction), Math.sin(direction)];
  const [offsetPx, softnessPx] = [random.getNumber(-300, 300), random.getNumber(10, 120)];
  const [darkness, exposure] = [random.getNumber(0.3, 0.6), random.getNumber(0.75, 1)];
  return (x, y) => {
    const shadow = 1 / (1 + Math.exp((offsetPx - x * cos - y * sin) / softnessPx));
    return exposure * (1 - darkness * shadow) * (1 - 1.2e-7 * (x * x + y * y));
  };
}

/** Returns a JPEG of `svg` as a careless photo: tilt, perspective, shadow, blur and noise. */
export async function photographPage(random, svg) {
  const page = await toGrayImage(sharp(Buffer.from(svg), { density: 108 }).greyscale());
  const projectPixel = createProjection(random, page);
  const getLight = createLighting(random);
  const tableLevel = random.getInteger(40, 190);

  const pixels = new Uint8ClampedArray(PHOTO_WIDTH * PHOTO_HEIGHT);
  for (let index = 0; index < pixels.length; index += 1) {
    const x = (index % PHOTO_WIDTH) - PHOTO_WIDTH / 2;
    const y = Math.floor(index / PHOTO_WIDTH) - PHOTO_HEIGHT / 2;
    const woodGrain = 10 * Math.sin(y / 9 + 3 * Math.sin(x / 210));
    const [pageX, pageY] = projectPixel(x, y);
    pixels[index] = samplePixel(page, pageX, pageY, tableLevel + woodGrain) * getLight(x, y);
  }

  const photo = { pixels, width: PHOTO_WIDTH, height: PHOTO_HEIGHT };
  const blurred = await toGrayImage(toPipeline(photo).blur(random.getNumber(0.8, 1.8)));
  const noisyPixels = Uint8ClampedArray.from(
    blurred.pixels,
    (value) => value + random.getNumber(-7, 7),
  );
  return toPipeline({ ...photo, pixels: noisyPixels })
    .rotate(random.pickItem([0, 0, 0, 0, 0, 90, 180, 270]))
    .jpeg({ quality: random.getInteger(55, 85) })
    .toBuffer();
}
