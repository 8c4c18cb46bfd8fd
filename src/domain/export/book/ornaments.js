import range from 'lodash/range';

// Ornaments are SVG, not CSS backgrounds, which iOS before 16.4 does not print.

const MOOD_COLORS = ['#A9B0E3', '#A6D3EC', '#EBD6A4', '#A9DBA4', '#F9C866'];
const NEUTRAL_MOOD = 3;
const LEAF_PATH = 'M0 0C5-6 15-6 23 0C15 6 5 6 0 0z';

export const drawSvg = (className, width, height, content) =>
  `<svg class="${className}" viewBox="0 0 ${width} ${height}" aria-hidden="true">${content}</svg>`;

export function drawMoodFace(mood) {
  const curve = (mood - NEUTRAL_MOOD) * 2.4;
  return drawSvg(
    'symbol',
    20,
    20,
    `<circle cx="10" cy="10" r="10" fill="${MOOD_COLORS[mood - 1]}"/>
    <path d="M7 7.4v.6m6-.6v.6M6.2 ${13 - curve / 4}q3.8 ${curve} 7.6 0" fill="none" stroke="#33302A" stroke-width="1.5" stroke-linecap="round"/>`,
  );
}

export const HEART = drawSvg(
  'symbol',
  20,
  20,
  '<path d="M10 18C-4 9 3-2 10 5c7-7 14 4 0 13z" fill="#CF5A55"/>',
);

/** A curved stem that grows upwards from (x, y) before it is rotated. */
export function drawSprig({ x, y, angle, scale, color, leafCount = 6, bend }) {
  const length = leafCount * 15;
  const leaves = range(1, leafCount + 1).map(number => {
    const fraction = number / leafCount;
    const slope = (Math.atan2(2 * bend * fraction, length) * 180) / Math.PI;
    const spreads = number === leafCount ? [-50, 0, 50] : [-50, 50];
    return spreads
      .map(
        spread =>
          `<path d="${LEAF_PATH}" transform="translate(${(bend * fraction ** 2).toFixed(1)} ${-number * 15}) rotate(${Math.round(slope - 90 + spread)}) scale(${(1.15 - fraction * 0.4).toFixed(2)})"/>`,
      )
      .join('');
  });
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})" fill="${color}">
    <path d="M0 0Q0 ${-length / 2} ${bend} ${-length}" fill="none" stroke="${color}" stroke-width="1.3" stroke-linecap="round"/>${leaves.join('')}</g>`;
}

/** Path data for a wave that starts at (x, y). */
export const traceWave = ({ x, y, crestCount, crestWidth, amplitude }) =>
  `M${x} ${y}q${crestWidth / 2} ${-amplitude} ${crestWidth} 0${`t${crestWidth} 0`.repeat(crestCount - 1)}`;

export const drawDiamondRule = (x, y, color) =>
  `<path d="M${x - 34} ${y}h26m16 0h26" stroke="${color}" stroke-width=".6"/>
  <path d="M${x} ${y - 3}l3 3l-3 3l-3-3z" fill="${color}"/>`;
