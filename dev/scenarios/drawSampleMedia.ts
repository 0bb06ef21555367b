const WIDTH = 1200;
const HEIGHT = 900;
const VIDEO_CHUNK_COUNT = 10;
const VIDEO_CHUNK_DURATION_MS = 100;
const VIDEO_FRAME_INTERVAL_MS = 50;

/** A sky of `hue`, a sun at `sunHeight` (0 to 1) and four ridges. */
function drawLandscape(canvas: HTMLCanvasElement, hue: number, sunHeight: number): void {
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const sky = context.createLinearGradient(0, 0, 0, HEIGHT * 0.7);
  sky.addColorStop(0, `hsl(${hue} 55% 62%)`);
  sky.addColorStop(1, `hsl(${hue + 55} 85% 84%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = 'hsl(45 100% 95%)';
  context.beginPath();
  context.arc(WIDTH * (0.58 + 0.12 * Math.sin(hue)), HEIGHT * (1 - sunHeight), 80, 0, 2 * Math.PI);
  context.fill();

  for (let ridge = 0; ridge < 4; ridge += 1) {
    context.fillStyle = `hsl(${hue - ridge * 6} 34% ${58 - ridge * 12}%)`;
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 8) {
      const wave = 55 * Math.sin(x / 190 + hue + ridge * 2) + 18 * Math.sin(x / 67 + ridge);
      context.lineTo(x, HEIGHT * (0.52 + ridge * 0.12) + wave);
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fill();
  }
}

function createCanvas(): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
}

export function drawPhoto(hue: number): Promise<Blob> {
  const canvas = createCanvas();
  drawLandscape(canvas, hue, 0.7);
  return new Promise((resolve) => canvas.toBlob((blob) => resolve(blob as Blob), 'image/jpeg'));
}

/** Records a sunset in real time. It counts encoded chunks, since a busy browser drops frames. */
export async function drawVideo(hue: number): Promise<Blob> {
  const canvas = createCanvas();
  drawLandscape(canvas, hue, 0.75);
  const chunks: Blob[] = [];
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  recorder.ondataavailable = ({ data }) => chunks.push(data);
  recorder.start(VIDEO_CHUNK_DURATION_MS);
  while (chunks.length < VIDEO_CHUNK_COUNT) {
    drawLandscape(canvas, hue, 0.75 - chunks.length * 0.02);
    await new Promise((resolve) => setTimeout(resolve, VIDEO_FRAME_INTERVAL_MS));
  }
  await new Promise((resolve) => {
    recorder.onstop = resolve;
    recorder.stop();
  });
  return new Blob(chunks, { type: 'video/webm' });
}
