import { mkdirSync, writeFileSync } from 'node:fs';
import { COUNTRY_OUTLINES } from '@business-travel/reference-data/outlines';
import { Resvg } from '@resvg/resvg-js';
import { geoOrthographic, geoPath } from 'd3-geo';

const outputDirectory = new URL('../apps/mobile/assets/', import.meta.url);

function drawRoute(color: string): string {
  return `
    <path d="M250 690 Q390 330 774 350" fill="none" stroke="${color}" stroke-width="46" stroke-linecap="round"/>
    <circle cx="250" cy="690" r="62" fill="#fff"/>
    <circle cx="774" cy="350" r="112" fill="${color}" opacity="0.3"/>
    <circle cx="774" cy="350" r="62" fill="#fff"/>`;
}

function drawGlobe(): string {
  const landPath = geoPath(geoOrthographic().rotate([35, -38]).scale(820).translate([512, 512]))(
    COUNTRY_OUTLINES,
  );
  return `<rect width="1024" height="1024" fill="#0B1A3A"/><path d="${landPath}" fill="#1F3563" stroke="#1F3563" stroke-width="6" stroke-linejoin="round"/>`;
}

function writeIcon(fileName: string, sizePx: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng();
  writeFileSync(new URL(fileName, outputDirectory), png);
}

mkdirSync(outputDirectory, { recursive: true });
writeIcon('icon.png', 1024, drawGlobe() + drawRoute('#9DBBFF'));
// Android masks an adaptive icon to the central two thirds.
writeIcon('logo.png', 1024, `<g transform="translate(180 180) scale(0.65)">${drawRoute('#9DBBFF')}</g>`);
writeIcon('notification-icon.png', 96, drawRoute('#fff'));
