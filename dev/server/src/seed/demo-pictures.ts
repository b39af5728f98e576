import { Resvg } from '@resvg/resvg-js';
import { memoize, range } from 'es-toolkit';

interface Palette {
  sky: [top: string, middle: string, horizon: string];
  buildings: string;
  water: string;
  sunY: number;
}

const BUILDING_HEIGHTS = [70, 110, 90, 60, 50, 80, 210, 150, 330, 190, 250, 130, 170, 100, 120];

function drawBuilding(height: number, index: number, color: string): string {
  const [x, y] = [index * 80, 580 - height];
  const windows = range(Math.floor(height / 30) * 3)
    .filter((windowIndex) => (windowIndex * 7 + index * 3) % 5 < 2)
    .map(
      (windowIndex) =>
        `M${x + 14 + (windowIndex % 3) * 19} ${y + 14 + Math.floor(windowIndex / 3) * 28}h8v11h-8z`,
    );
  return `<rect x="${x}" y="${y}" width="74" height="${height}" fill="${color}"/>
    <path d="${windows.join('')}" fill="#FFE9B8" opacity="0.75"/>`;
}

function drawSkyline({ sky, buildings, water, sunY }: Palette): string {
  const stops = sky.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  const ripples = range(5).map((index) => `M${230 + index * 16} ${620 + index * 30}h${190 - index * 32}`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="1200" height="580" fill="url(#sky)"/>
    <circle cx="325" cy="${sunY}" r="85" fill="#FFF0C9"/>
    <path d="M652 251q0-70 22-85v-60h6v60q22 15 22 85zM0 550h1200v30H0z" fill="${buildings}"/>
    ${BUILDING_HEIGHTS.map((height, index) => drawBuilding(height, index, buildings)).join('')}
    <rect y="580" width="1200" height="220" fill="${water}"/>
    <path d="${ripples.join('')}" stroke="#FFE0A8" stroke-width="7" stroke-linecap="round" opacity="0.8"/>
  </svg>`;
}

/** Bars stand for the text, so the picture needs no font. */
function drawReceipt(): string {
  const items = range(7).map(
    (index) => `M160 ${270 + index * 42}h${110 + ((index * 53) % 90)}M395 ${270 + index * 42}h45`,
  );
  const barcode = range(28).map(
    (index) => `M${162 + index * 10} 690h${2 + ((index * index) % 7)}v70h-${2 + ((index * index) % 7)}z`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="900">
    <rect width="600" height="900" fill="#8A6A4C"/>
    <path d="M120 70h360v750${'l-10 12l-10-12'.repeat(18)}z" fill="#FCFAF4"/>
    <path d="M220 140h160M160 620h90M360 620h80" stroke="#2B2B2B" stroke-width="22"/>
    <path d="M200 185h200${items.join('')}" stroke="#8C8C8C" stroke-width="11"/>
    <path d="M160 225h280M160 570h280" stroke="#8C8C8C" stroke-width="2" stroke-dasharray="8 6"/>
    <path d="${barcode.join('')}" fill="#2B2B2B"/>
  </svg>`;
}

const PICTURES = {
  receipt: drawReceipt(),
  sunset: drawSkyline({
    sky: ['#3B3F8F', '#E8778C', '#FFC48A'],
    buildings: '#1B1F4B',
    water: '#3A3878',
    sunY: 490,
  }),
  morning: drawSkyline({
    sky: ['#3E8FE0', '#9BD0F5', '#EAF6FF'],
    buildings: '#4A6A94',
    water: '#2B7BB9',
    sunY: 190,
  }),
  night: drawSkyline({
    sky: ['#060B24', '#15245C', '#34509A'],
    buildings: '#080D22',
    water: '#101A45',
    sunY: 220,
  }),
};
export type PictureName = keyof typeof PICTURES;

/** Returns PNG bytes. Each picture is rendered once per process. */
export const renderPicture = memoize((name: PictureName): Buffer =>
  new Resvg(PICTURES[name], { font: { loadSystemFonts: false } }).render().asPng(),
);
