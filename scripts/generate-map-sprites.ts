import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

const OUTPUT_DIRECTORY = 'apps/server/src/features/base-map/sprites';
const LUCIDE_DIRECTORY = 'node_modules/lucide-react-native/dist/esm/icons';
const SPRITE_SIZE = 26;

/** A sprite without a colour has no disc. */
const SPRITES: { name: string; icon: string; color?: string }[] = [
  { name: 'arrow', icon: 'move-up' },
  { name: 'hotel', icon: 'bed-double', color: '#7440D6' },
  { name: 'station', icon: 'train-front', color: '#0A7382' },
  { name: 'food', icon: 'coffee', color: '#B4306E' },
  { name: 'sight', icon: 'landmark', color: '#0A7442' },
  { name: 'health', icon: 'cross', color: '#C01F2B' },
  { name: 'money', icon: 'banknote', color: '#566178' },
  { name: 'shop', icon: 'shopping-bag', color: '#935000' },
  { name: 'security', icon: 'scan-line', color: '#1F55E0' },
  { name: 'lounge', icon: 'armchair', color: '#7440D6' },
  { name: 'toilets', icon: 'toilet', color: '#566178' },
  { name: 'baggage', icon: 'luggage', color: '#935000' },
  { name: 'exit', icon: 'door-open', color: '#0A7442' },
];

/** A Lucide module imports React Native, so its shapes are read from the source text. */
async function readIconShapes(icon: string): Promise<string> {
  const source = await readFile(`${LUCIDE_DIRECTORY}/${icon}.mjs`, 'utf8');
  const shapes = [...source.matchAll(/\[\s*"(\w+)",\s*\{([^}]*)\}/g)];
  return shapes
    .map(([, tag, properties = '']) => `<${tag} ${properties.replace(/(\w+): ("[^"]*"),?/g, '$1=$2')}/>`)
    .join('');
}

async function drawSprite({ icon, color }: (typeof SPRITES)[number], index: number): Promise<string> {
  return `
    <g transform="translate(${index * SPRITE_SIZE})">
      ${color ? `<circle cx="13" cy="13" r="11.5" fill="${color}" stroke="#FFFFFF" stroke-width="1.5"/>` : ''}
      <g transform="translate(6.4 6.4) scale(0.55)" fill="none" stroke="${color ? '#FFFFFF' : '#9AA6BE'}"
        stroke-width="2.3" stroke-linecap="round" stroke-linejoin="round">${await readIconShapes(icon)}</g>
    </g>`;
}

const shapes = await Promise.all(SPRITES.map(drawSprite));
const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SPRITES.length * SPRITE_SIZE}" height="${SPRITE_SIZE}">${shapes.join('')}</svg>`;
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [baseName, pixelRatio] of [
  ['icons', 1],
  ['icons@2x', 2],
] as const) {
  const size = SPRITE_SIZE * pixelRatio;
  const entries = SPRITES.map(({ name }, index) => [
    name,
    { x: index * size, y: 0, width: size, height: size, pixelRatio },
  ]);
  await writeFile(
    `${OUTPUT_DIRECTORY}/${baseName}.json`,
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
  await writeFile(
    `${OUTPUT_DIRECTORY}/${baseName}.png`,
    new Resvg(svg, { fitTo: { mode: 'zoom', value: pixelRatio } }).render().asPng(),
  );
}
