export const SCENE_WIDTH_PX = 900;
export const SCENE_HEIGHT_PX = 1200;

const HORIZON_Y = 860;
const TRUNK_BASE = { x: SCENE_WIDTH_PX / 2, y: 1040 };
const BRANCH_DEPTH = 6;
const LEAVES_PER_CLUSTER = 26;

type Context = CanvasRenderingContext2D;

interface Point {
  x: number;
  y: number;
}

function getRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

function fillEllipse(context: Context, { x, y }: Point, radiusX: number, radiusY: number) {
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function fillGradient(context: Context, top: number, bottom: number, colors: [string, string]) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, top, SCENE_WIDTH_PX, bottom - top);
}

function drawBackground(context: Context) {
  fillGradient(context, 0, HORIZON_Y, ['#5B9BD8', '#DCECF5']);
  for (let x = 0; x <= SCENE_WIDTH_PX; x += 30) {
    context.fillStyle = `hsl(130 20% ${getRandomNumber(40, 50)}%)`;
    fillEllipse(context, { x, y: HORIZON_Y }, getRandomNumber(30, 55), getRandomNumber(30, 80));
  }
  fillGradient(context, HORIZON_Y, SCENE_HEIGHT_PX, ['#94B85C', '#4F8232']);
  context.fillStyle = 'rgb(20 45 15 / 30%)';
  fillEllipse(context, { x: TRUNK_BASE.x + 50, y: TRUNK_BASE.y + 10 }, 330, 60);
  context.fillStyle = '#5E4630';
  fillEllipse(context, TRUNK_BASE, 120, 32);
}

/** Draws a branch and its descendants, and returns the points that carry leaves. */
function drawBranch(context: Context, start: Point, angleRad: number, depth: number): Point[] {
  const length = getRandomNumber(0.85, 1.15) * 52 * 1.27 ** depth;
  const end = {
    x: start.x + length * Math.sin(angleRad),
    y: start.y - length * Math.cos(angleRad),
  };
  context.lineWidth = 2.4 * 1.65 ** depth;
  context.beginPath();
  context.moveTo(start.x, start.y);
  context.lineTo(end.x, end.y);
  context.stroke();
  if (depth === 0) return [end];
  const directions = depth >= BRANCH_DEPTH - 1 ? [-1, 0, 1] : [-1, 1];
  const leafPoints = directions.flatMap((direction) =>
    drawBranch(context, end, angleRad * 0.8 + direction * getRandomNumber(0.3, 0.6), depth - 1),
  );
  return depth <= BRANCH_DEPTH - 2 ? [end, ...leafPoints] : leafPoints;
}

function drawLeafCluster(context: Context, center: Point, hue: number) {
  for (let index = 0; index < LEAVES_PER_CLUSTER; index += 1) {
    const offsetY = getRandomNumber(-40, 40);
    const lightness = getRandomNumber(22, 38) - offsetY / 5;
    context.fillStyle = `hsl(${hue} 45% ${lightness}%)`;
    fillEllipse(context, { x: center.x + getRandomNumber(-40, 40), y: center.y + offsetY }, 9, 6);
  }
}

/** Draws a random tree on a lawn, so that no two photos are the same. */
export function drawTreeScene(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2d context');
  drawBackground(context);
  context.strokeStyle = '#4A3826';
  context.lineCap = 'round';
  const hue = getRandomNumber(80, 125);
  for (const point of drawBranch(context, TRUNK_BASE, 0, BRANCH_DEPTH)) {
    drawLeafCluster(context, point, hue);
  }
}
