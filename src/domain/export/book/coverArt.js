import { PDF_PALETTES } from '../../../constants/export';
import { drawDiamondRule, drawSprig, drawSvg, traceWave } from './ornaments';

// Slightly shorter than the page's content area, so that it never overflows.
const WIDTH = 332;
const HEIGHT = 498;

const drawCover = content => drawSvg('cover-art', WIDTH, HEIGHT, content);

const drawFrame = (inset, color, strokeWidth) =>
  `<rect x="${inset}" y="${inset}" width="${WIDTH - inset * 2}" height="${HEIGHT - inset * 2}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`;

const mirror = content =>
  `${content}<g transform="translate(${WIDTH} 0) scale(-1 1)">${content}</g>`;

export function drawClassicCover() {
  const { accent } = PDF_PALETTES.classic;
  const gold = '#B08D4A';
  const laurel = { x: 162, y: 392, angle: -78, scale: 0.62, bend: 44 };
  return drawCover(`
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#FAF5EA"/>
    ${drawFrame(1.5, accent, 3)}${drawFrame(9, gold, 0.7)}${drawFrame(12, gold, 0.3)}
    ${drawDiamondRule(166, 92, gold)}
    ${mirror(drawSprig({ ...laurel, color: gold }))}
    <circle cx="166" cy="393" r="2" fill="${accent}"/>`);
}

function drawSwell(y, x, color) {
  const wave = traceWave({ x, y, crestCount: 9, crestWidth: 46, amplitude: 9 });
  return `<path d="${wave}V${HEIGHT}H${x}z" fill="${color}"/>`;
}

export function drawSeasideCover() {
  return drawCover(`
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#BFE2EF"/><stop offset=".55" stop-color="#E9F2EC"/><stop offset="1" stop-color="#FCD9B0"/>
    </linearGradient>
    <clipPath id="arch"><path d="M0 ${HEIGHT}V166a166 166 0 0 1 332 0V${HEIGHT}z"/></clipPath>
    <g clip-path="url(#arch)">
      <rect width="${WIDTH}" height="372" fill="url(#sky)"/>
      <circle cx="104" cy="360" r="44" fill="#FBE3B4"/><circle cx="104" cy="360" r="32" fill="#F7B46A"/>
      <path d="M52 284q6-6 11 0q5-6 11 0M82 268q4-4 8 0q4-4 8 0" fill="none" stroke="#4A6977" stroke-linecap="round"/>
      <rect y="366" width="${WIDTH}" height="132" fill="#9AD0DC"/>
      <path d="M78 373h52m-42 6h32" stroke="#FBE3B4" stroke-width="2" stroke-linecap="round"/>
      <path d="M178 384q26-34 74-36q50 0 90 36z" fill="#EBD3A0"/>
      <path d="M200 365q22-22 54-22q34 0 62 22q-58-9-116 0z" fill="#6FAE84"/>
      <path d="M242 350l5-62h14l5 62z" fill="#FFFFFF"/>
      <path d="M243 337l1-12h20l1 12zM245 313l1-12h16l1 12zM245 277l9-9l9 9z" fill="#D9604C"/>
      <path d="M248 277h12v9h-12z" fill="#FBD37E"/><path d="M244 286h20v3h-20z" fill="#17323F"/>
      ${drawSwell(390, -20, '#74BCCF')}
      <path d="M62 410v-42l24 42zM59 410v-31l-15 31z" fill="#FFFFFF"/><path d="M41 413h48l-8 12H49z" fill="#D9604C"/>
      ${drawSwell(420, -50, '#4A9FBA')}${drawSwell(447, -8, '#2B809E')}${drawSwell(474, -36, '#17657F')}
    </g>`);
}

const BOTANICAL_SPRIGS = [
  { x: 20, y: 512, angle: 4, scale: 1.7, bend: 10, color: '#B4C7A0' },
  { x: 110, y: 520, angle: 8, scale: 1.05, bend: 20, color: '#B4C7A0' },
  { x: 40, y: 516, angle: 26, scale: 1.3, bend: 24, color: '#7FA67E' },
  { x: -6, y: 470, angle: 12, scale: 1.2, bend: -8, color: '#4F8763' },
  { x: 10, y: 508, angle: 48, scale: 1.15, bend: 28, color: '#2A6347' },
  { x: -8, y: -8, angle: 112, scale: 1.15, bend: -18, color: '#B4C7A0' },
  { x: -6, y: -10, angle: 152, scale: 1.1, bend: 16, color: '#7FA67E' },
  { x: -10, y: -8, angle: 132, scale: 0.8, bend: -6, color: '#2A6347' },
];
const BOTANICAL_BLOSSOMS = [
  [58, 428],
  [118, 462],
  [28, 372],
  [74, 42],
];

function drawBlossom([x, y]) {
  const petals = [0, 72, 144, 216, 288].map(
    angle =>
      `<ellipse cy="-5.5" rx="3.8" ry="5.2" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${x} ${y})" fill="#E9A192">${petals.join('')}<circle r="2.6" fill="#F7D77E"/></g>`;
}

export function drawBotanicalCover() {
  const foliage = [
    ...BOTANICAL_SPRIGS.map(drawSprig),
    ...BOTANICAL_BLOSSOMS.map(drawBlossom),
  ];
  return drawCover(`
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#E9ECD8"/>
    ${mirror(foliage.join(''))}
    ${drawFrame(0.5, PDF_PALETTES.botanical.accent, 1)}`);
}
