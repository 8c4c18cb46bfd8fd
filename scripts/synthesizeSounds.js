// Synthesises assets/sounds/*.m4a with ffmpeg. Every noise source is seeded,
// so the output is reproducible. Usage: node scripts/synthesizeSounds.js
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const DURATION_SEC = 96;
const SAMPLE_RATE = 32000;
const BIT_RATE = '72k';
const TARGET_LUFS = -24;
// iOS loops by seeking, which leaves a short gap. The fades conceal it.
const FADE_SEC = 1.5;

// A layer is a function from a unique index to a stereo filter graph.

/** Independent noise for each channel, passed through `filters`. */
function createNoiseLayer(color, filters) {
  const createSource = seed =>
    `anoisesrc=c=${color}:seed=${seed}:r=${SAMPLE_RATE}:d=${DURATION_SEC}:n=256`;
  return index =>
    `${createSource(index * 2 + 1)}[left${index}];` +
    `${createSource(index * 2 + 2)}[right${index}];` +
    `[left${index}][right${index}]join,${filters.join(',')}`;
}

const createEnvelope = expression => `volume='${expression}':eval=frame`;
const createBand = (lowHz, highHz) => `highpass=${lowHz},lowpass=${highHz}`;
const createSine = (periodSec, phase = 0) =>
  `sin(2*PI*t/${periodSec}+${phase})`;

/** Each wave swells, breaks and drains as foam; no two are equally long. */
function createWaveLayers() {
  const position = `mod(t/9.6+0.1*${createSine(32)}+0.09*${createSine(48)},1)`;
  const height = `(0.78+0.14*${createSine(23, 1)}+0.08*${createSine(37)})`;
  const createSurge = (peak, sharpness) =>
    `${height}*pow(${position}/${peak}*exp(1-${position}/${peak}),${sharpness})` +
    `*(1-pow(${position},8))`;
  return [
    createNoiseLayer('pink', [createBand(60, 500), 'volume=0.14']),
    createNoiseLayer('pink', [
      createBand(70, 380),
      createEnvelope(createSurge(0.28, 3)),
    ]),
    createNoiseLayer('pink', [
      createBand(300, 1700),
      createEnvelope(`0.05+0.85*${createSurge(0.36, 7)}`),
    ]),
    createNoiseLayer('pink', [
      createBand(1800, 5500),
      createEnvelope(`0.015+0.4*${createSurge(0.52, 9)}`),
    ]),
  ];
}

/** Droplets are sparse random impulses that ring a resonant filter. */
function createRainLayers() {
  const createDroplets = ([frequencyHz, ratePerSec, resonance, gain]) => {
    const density = ratePerSec / SAMPLE_RATE;
    return createNoiseLayer('white', [
      `aeval='pow(max(0,abs(val(ch))-1+${density})/${density},2)':c=same`,
      `bandpass=f=${frequencyHz}:w=${resonance}`,
      `volume=${gain}`,
    ]);
  };
  return [
    createNoiseLayer('pink', [
      createBand(250, 5000),
      createEnvelope(`0.11+0.015*${createSine(19)}+0.01*${createSine(31)}`),
    ]),
    ...[
      [4200, 110, 1.2, 0.3],
      [2300, 22, 3, 1.3],
      [1500, 2.5, 16, 11],
      [1050, 1.1, 20, 18],
      [720, 0.5, 18, 20],
    ].map(createDroplets),
  ];
}

/** Higher bands need a stronger gust, so pitch rises with the gust. */
function createWindLayers() {
  const gust =
    `(0.56-0.22*cos(2*PI*t/19.2)+0.13*${createSine(13.7, 4)}` +
    `+0.06*${createSine(5.3)}+0.02*${createSine(1.9)})`;
  const createResonance = (frequencyHz, bandIndex) =>
    createNoiseLayer('pink', [
      `bandpass=f=${frequencyHz}:w=7`,
      `bandpass=f=${frequencyHz}:w=4`,
      createEnvelope(
        `2.2*${gust}*exp(-pow((${gust}-${0.25 + bandIndex * 0.12})/0.13,2))`,
      ),
    ]);
  return [
    createNoiseLayer('pink', [
      createBand(70, 320),
      createEnvelope(`0.1+0.4*${gust}`),
    ]),
    createNoiseLayer('pink', [
      createBand(900, 2600),
      createEnvelope(`0.12*pow(${gust},4)`),
    ]),
    ...[240, 290, 350, 420, 500, 600, 720].map(createResonance),
  ];
}

// A note glides from `hz` by `glideHz`; each next note starts `stepHz` higher.
// prettier-ignore
const BIRD_CALLS = [
  { hz: 3300, glideHz: -150,  stepHz: -520, noteSec: 0.38, periodSec: 0.48, noteCount: 2,  vibratoHz: 0,   gain: 0.5 },
  { hz: 2100, glideHz: 1300,  stepHz: 90,   noteSec: 0.13, periodSec: 0.26, noteCount: 4,  vibratoHz: 0,   gain: 0.6 },
  { hz: 4300, glideHz: -1100, stepHz: -55,  noteSec: 0.05, periodSec: 0.08, noteCount: 14, vibratoHz: 0,   gain: 0.35 },
  { hz: 2000, glideHz: 450,   stepHz: 240,  noteSec: 0.24, periodSec: 0.33, noteCount: 3,  vibratoHz: 260, gain: 0.6 },
  { hz: 560,  glideHz: -70,   stepHz: -12,  noteSec: 0.42, periodSec: 0.62, noteCount: 3,  vibratoHz: 0,   gain: 0.45 },
  { hz: 4800, glideHz: -1900, stepHz: 0,    noteSec: 0.08, periodSec: 0.37, noteCount: 3,  vibratoHz: 0,   gain: 0.3 },
  { hz: 2900, glideHz: -800,  stepHz: -130, noteSec: 0.16, periodSec: 0.21, noteCount: 6,  vibratoHz: 120, gain: 0.5 },
];
const BIRD_CALL_COUNT = 52;

/** A value in [0, 1) that is evenly spread over `index` and never repeats. */
const getVariation = (index, prime) => (index * Math.sqrt(prime)) % 1;

function createBirdCallLayer(callIndex) {
  const species = Math.floor(getVariation(callIndex, 2) * BIRD_CALLS.length);
  const call = BIRD_CALLS[species];
  const pitchRatio = 0.92 + 0.16 * getVariation(callIndex, 3);
  const gain = call.gain * (0.35 + 0.65 * getVariation(callIndex, 5));
  const pan = 0.2 + 0.6 * getVariation(species + 1, 7);
  const slotSec = (DURATION_SEC - 6) / BIRD_CALL_COUNT;
  const startSec = 2 + slotSec * (callIndex + getVariation(callIndex, 11));
  const callSec = call.periodSec * call.noteCount;

  const time = `mod(t,${call.periodSec})`;
  const startHz = `(${call.hz}+${call.stepHz}*floor(t/${call.periodSec}))`;
  const cycles = `${startHz}*${time}+${call.glideHz / call.noteSec / 2}*pow(${time},2)`;
  const phase = `2*PI*${pitchRatio}*(${cycles})+${call.vibratoHz / 28}*sin(2*PI*28*t)`;
  const noteEnvelope = `pow(sin(PI*min(1,${time}/${call.noteSec})),2)`;
  const callEnvelope = `(0.5+0.5*sin(PI*t/${callSec}))`;
  const tone = `sin(${phase})+0.05*sin(2*(${phase}))`;
  return () =>
    `aevalsrc='${gain * 0.2}*${callEnvelope}*${noteEnvelope}*(${tone})':s=${SAMPLE_RATE}:d=${callSec},` +
    'aecho=1:1:47|83|139|211|307:0.2|0.15|0.1|0.06|0.03,' +
    `pan=stereo|c0=${1 - pan}*c0|c1=${pan}*c0,` +
    `adelay=${Math.round(startSec * 1000)}:all=1`;
}

function createBirdLayers() {
  return [
    createNoiseLayer('pink', [
      createBand(150, 1800),
      createEnvelope(`0.035+0.01*${createSine(17)}`),
    ]),
    ...Array.from({ length: BIRD_CALL_COUNT }, (_, callIndex) =>
      createBirdCallLayer(callIndex),
    ),
  ];
}

function runFfmpeg(options) {
  const result = spawnSync('ffmpeg', ['-y', '-nostats', ...options], {
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw new Error(`ffmpeg failed: ${result.error ?? result.stderr}`);
  }
  return result.stderr;
}

function buildFilterGraph(layers) {
  const graphs = layers.map((layer, index) => `${layer(index)}[out${index}];`);
  const labels = layers.map((_, index) => `[out${index}]`);
  return (
    `${graphs.join('')}${labels.join('')}` +
    `amix=inputs=${layers.length}:normalize=0,` +
    `afade=in:d=${FADE_SEC}:curve=qsin,` +
    `afade=out:st=${DURATION_SEC - FADE_SEC}:d=${FADE_SEC}:curve=qsin`
  );
}

function measureLufs(filePath) {
  const log = runFfmpeg(['-i', filePath, '-af', 'ebur128', '-f', 'null', '-']);
  return Number(log.match(/Integrated loudness:\s+I:\s+(\S+)/)[1]);
}

function encodeAac(inputPath, outputPath, gainDb) {
  runFfmpeg([
    ...['-i', inputPath, '-af', `volume=${gainDb}dB`],
    // Noise substitution would smear the droplets.
    ...['-c:a', 'aac', '-aac_pns', '0', '-b:a', BIT_RATE],
    ...['-movflags', '+faststart', outputPath],
  ]);
}

function synthesizeSound(name, layers) {
  const mixPath = path.join(os.tmpdir(), `${name}-${process.pid}.wav`);
  const graph = buildFilterGraph(layers);
  runFfmpeg(['-filter_complex', graph, '-c:a', 'pcm_f32le', mixPath]);

  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.m4a`);
  const gainDb = TARGET_LUFS - measureLufs(mixPath);
  encodeAac(mixPath, outputPath, gainDb);
  // Encoding shifts the loudness by up to 1 LU; a second pass corrects it.
  const correctionDb = TARGET_LUFS - measureLufs(outputPath);
  encodeAac(mixPath, outputPath, gainDb + correctionDb);
  fs.rmSync(mixPath);
  console.log(`${name}: ${measureLufs(outputPath)} LUFS`);
}

synthesizeSound('waves', createWaveLayers());
synthesizeSound('rain', createRainLayers());
synthesizeSound('wind', createWindLayers());
synthesizeSound('birds', createBirdLayers());
