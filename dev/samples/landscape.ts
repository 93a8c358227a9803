import { encodeImage } from '../standIns/browserImages';

const WIDTH = 1600;
const HEIGHT = 1100;

const PALETTES = {
  dusk: {
    sky: ['#1B2559', '#7B4B94', '#F08A6C'],
    disc: '#FFE9B8',
    ridges: ['#6A4479', '#40305F', '#1D1B3F'],
  },
  dawn: {
    sky: ['#4F8FC0', '#B9D6DC', '#FFD9A8'],
    disc: '#FFFBEA',
    ridges: ['#86B09A', '#4C8670', '#22574A'],
  },
};

/** Hills under a low sun, as a JPEG that stands in for a photo. */
export function drawLandscape(light: keyof typeof PALETTES) {
  const { sky, disc, ridges } = PALETTES[light];
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d')!;

  const gradient = pen.createLinearGradient(0, 0, 0, HEIGHT * 0.7);
  sky.forEach((color, index) => gradient.addColorStop(index / 2, color));
  pen.fillStyle = gradient;
  pen.fillRect(0, 0, WIDTH, HEIGHT);

  pen.fillStyle = pen.shadowColor = disc;
  pen.shadowBlur = 120;
  pen.arc(WIDTH * 0.72, HEIGHT * 0.46, 105, 0, 2 * Math.PI);
  pen.fill();
  pen.shadowBlur = 0;

  ridges.forEach((color, depth) => {
    pen.beginPath();
    pen.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 8) {
      const swell = 55 * Math.sin(x / 260 + depth * 2.1);
      const ripple = 18 * Math.sin(x / 95 + depth * 4);
      pen.lineTo(x, HEIGHT * (0.64 + depth * 0.11) + swell + ripple);
    }
    pen.lineTo(WIDTH, HEIGHT);
    pen.fillStyle = color;
    pen.fill();
  });
  return encodeImage(canvas, canvas, 'image/jpeg');
}
