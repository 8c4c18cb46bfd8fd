import { PDF_PAGE, PDF_PALETTES } from '../../../constants/export';
import {
  drawBotanicalCover,
  drawClassicCover,
  drawSeasideCover,
} from './coverArt';
import { drawDiamondRule, drawSprig, drawSvg, traceWave } from './ornaments';

// System fonts only: the web view then finds a fallback for every script.
const SERIF = "'Iowan Old Style', 'Noto Serif', Georgia, serif";
const SANS_SERIF = "'Avenir Next', Roboto, 'Noto Sans', sans-serif";

const BASE_CSS = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: var(--ink); font-size: 10pt; line-height: 1.6; overflow-wrap: anywhere; }
h1, h2, h3, p, li { unicode-bidi: plaintext; orphans: 2; widows: 2; }
h1, h2, h3 { line-height: 1.22; break-after: avoid; }
h1 { text-wrap: balance; }
svg, img { display: block; }

.cover { position: relative; text-align: center; break-after: page; }
.cover-art { width: 100%; }
.cover-text { position: absolute; inset: 20% 14% 36%; display: flex; flex-direction: column; justify-content: center; }
.cover h1 { color: var(--accent); font-size: 31pt; margin-bottom: 12pt; }
.cover h1.long { font-size: 21pt; }
.period { font-size: 11.5pt; }
.imprint, .date { color: var(--muted); font: 500 7pt/1.6 ${SANS_SERIF}; letter-spacing: .14em; text-transform: uppercase; }
.imprint { margin-top: 6pt; }

.entry { break-inside: avoid; }
.entry + .entry { margin-top: 30pt; }
header { position: relative; margin-bottom: 14pt; break-inside: avoid; break-after: avoid; }
header h1 { font-size: 20pt; margin: 5pt 0 6pt; }
.details { color: var(--muted); font: 8pt/1.7 ${SANS_SERIF}; }
.details > span { display: inline-block; margin-right: 9pt; }
.details > span:last-child { margin-right: 0; }
.symbol { display: inline-block; width: 10pt; height: 10pt; margin-right: 3pt; vertical-align: -2pt; }

.text p, .text ul, .text ol, blockquote { margin-bottom: 7pt; }
.text h2 { font-size: 12.5pt; margin: 13pt 0 5pt; }
.text h3 { color: var(--accent); font-size: 10pt; margin: 12pt 0 3pt; }
.text ul, .text ol { padding: 0; padding-inline-start: 18pt; }
.text li p { margin: 0; }
li::marker { color: var(--accent); }
blockquote { border-inline-start: 1.5pt solid var(--rule); padding-inline-start: 11pt; color: var(--muted); font-style: italic; }
.note { margin-top: 12pt; padding: 7pt 12pt; border: solid var(--rule); border-width: .5pt 0; color: var(--accent); font-style: italic; text-align: center; break-inside: avoid; }

.photos { display: flex; align-items: flex-start; gap: 6pt; margin: 0 auto; padding-top: 6pt; break-inside: avoid; }
.photos img { width: 100%; }
`;

const BOOK_STYLES = {
  classic: {
    font: SERIF,
    drawCover: drawClassicCover,
    ornament: drawSvg(
      'ornament',
      70,
      8,
      drawDiamondRule(35, 4, PDF_PALETTES.classic.accent),
    ),
    css: `
      h1 { font-weight: 400; }
      header { text-align: center; }
      .ornament { width: 70pt; margin: 10pt auto 0; }
      .text h3 { font-style: italic; font-weight: 400; font-size: 10.5pt; }
      .period { font-style: italic; }
      .drop-cap > p:first-child::first-letter { float: left; padding: 3pt 4pt 0 0; color: var(--accent); font-size: 34pt; line-height: 27pt; }`,
  },
  seaside: {
    font: SANS_SERIF,
    drawCover: drawSeasideCover,
    leadRowCount: 1,
    ornament: drawSvg(
      'ornament',
      52,
      8,
      `<path d="${traceWave({ x: 1, y: 4, crestCount: 6, crestWidth: 8, amplitude: 5 })}" fill="none" stroke="#4A9FBA" stroke-width="1.2" stroke-linecap="round"/>`,
    ),
    css: `
      body { font-size: 9.5pt; line-height: 1.65; }
      h1, .text h2 { color: var(--accent); font-weight: 600; }
      .cover-text { top: 12%; bottom: 48%; }
      .ornament { width: 52pt; margin-top: 8pt; }
      .photos img { border-radius: 7pt; }
      .photos:first-child { margin: 0; padding: 0 0 16pt; }`,
  },
  botanical: {
    font: SERIF,
    drawCover: drawBotanicalCover,
    ornament: drawSvg(
      'ornament',
      80,
      90,
      [
        { angle: -26, scale: 0.7, bend: -12, color: '#A3BC92' },
        { angle: 6, scale: 0.85, bend: 14, color: '#4F8763' },
      ]
        .map(sprig => drawSprig({ x: 46, y: 89, leafCount: 5, ...sprig }))
        .join(''),
    ),
    css: `
      h1 { color: var(--accent); font-style: italic; font-weight: 400; font-synthesis: none; }
      header { min-height: 68pt; padding: 0 62pt 9pt 0; border-bottom: .5pt solid var(--rule); }
      header h1 { font-size: 21pt; }
      .ornament { position: absolute; right: 0; bottom: 0; width: 58pt; }
      .text h2 { color: var(--accent); }
      .photos img { border: 4pt solid #FFFFFF; outline: .5pt solid var(--rule); outline-offset: -.5pt; }`,
  },
};

export const getBookStyle = styleId => BOOK_STYLES[styleId];

export function buildStyleSheet(styleId) {
  const { font, css } = BOOK_STYLES[styleId];
  const variables = Object.entries(PDF_PALETTES[styleId])
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
  return `:root { ${variables} font-family: ${font}; }${BASE_CSS}${css}`;
}

/**
 * Adds the margins, paper color and page numbers that Chromium reads from CSS.
 * iOS takes margins and color as print options, and would apply these twice.
 */
export function addPageRules(html, { paper, muted }) {
  const { width, height, margin } = PDF_PAGE;
  const rules = `
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; background: ${paper};
      @bottom-center { content: counter(page); color: ${muted}; font: 7.5pt ${SANS_SERIF}; } }
    @page :first { @bottom-center { content: none; } }`;
  return html.replace('</style>', `${rules}</style>`);
}
