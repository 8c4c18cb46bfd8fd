/* eslint-disable no-bitwise -- the random number generator is bit arithmetic */

const VOCABULARY_SIZE = 20000;
const START_MS = Date.UTC(2016, 0, 1);
const END_MS = Date.UTC(2026, 0, 1);
const UTC_OFFSETS = ['+01:00', '+02:00', '+00:00', '-05:00', '+05:30'];

const splitWords = text => text.trim().split(/\s+/);

const COMMON_WORDS = splitWords(`
  the I and to a of it was in my that we for with on but so at me this had is
  not have about up out today all just day be time she he they after then like
  went got some what when more felt good there back work really home still
  morning from again little think night long before much people need made feel
  walk friend week coffee sleep dinner tired happy new first better house water
  rain evening family book talked late early tomorrow quiet garden sea beach
  music lunch school train city weekend mother father sister warm cold light
  wind remember started finished grateful worried kitchen letter island waves
`);
const TAGS = splitWords(`
  work family friends health gratitude travel food reading sleep exercise ideas
  goals nature music dreams study home money love weather garden movies art pets
  cooking running writing memories weekend holiday school beach coffee projects
  meditation birthday hiking photography games language
`);
const INTERNATIONAL_PHRASES = [
  ['café crème', 'Été à Montréal', 'mañana será mejor', 'schöne Grüße'],
  ['Сегодня хороший день', 'прогулка у моря', 'Ёлка и снег', 'много работы'],
  ['今日は東京で友達に会った', '海辺を散歩した', '朝のコーヒーがおいしい'],
  ['今天天气很好', '我和朋友去海边散步', '晚上在家看书'],
  ['🌊', '🌱', '☕️', '😊', '👩‍👩‍👧'],
];

let randomState;

// 32-bit Weyl sequence with the MurmurHash3 finalizer; returns [0, 1).
function getRandom() {
  randomState = (randomState + 0x9e3779b9) | 0;
  let bits = Math.imul(randomState ^ (randomState >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

const getRandomInteger = (min, max) =>
  min + Math.floor(getRandom() * (max - min + 1));
const pickItem = items => items[getRandomInteger(0, items.length - 1)];
const createArray = (length, createItem) => Array.from({ length }, createItem);
const capitalizeText = text => text[0].toUpperCase() + text.slice(1);

// Returns a sampler in which the item of rank r has weight 1 / r.
function createZipfSampler(items) {
  let totalWeight = 0;
  const bounds = items.map((_, index) => (totalWeight += 1 / (index + 1)));
  return () => {
    const target = getRandom() * totalWeight;
    let low = 0;
    let high = items.length - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (bounds[middle] < target) low = middle + 1;
      else high = middle;
    }
    return items[low];
  };
}

function createVocabulary() {
  const createSyllable = () => pickItem('bcdfghklmnprstvw') + pickItem('aeiou');
  const words = new Set(COMMON_WORDS);
  while (words.size < VOCABULARY_SIZE) {
    words.add(createArray(getRandomInteger(2, 4), createSyllable).join(''));
  }
  return [...words];
}

function createBlock(words) {
  if (words.length >= 8 && getRandom() < 0.12) {
    const items = [];
    while (words.length) items.push(`<li>${words.splice(0, 8).join(' ')}</li>`);
    return `<ul>${items.join('')}</ul>`;
  }
  const sentences = [];
  while (words.length) {
    const text = capitalizeText(
      words.splice(0, getRandomInteger(6, 18)).join(' '),
    );
    const element = getRandom() < 0.08 ? pickItem(['b', 'i']) : null;
    sentences.push(element ? `<${element}>${text}.</${element}>` : `${text}.`);
  }
  return `<p>${sentences.join(' ')}</p>`;
}

function createBody(sampleWord) {
  const words = createArray(
    20 + Math.floor(getRandom() ** 2 * 575),
    sampleWord,
  );
  if (getRandom() < 0.03) {
    const phrases = pickItem(INTERNATIONAL_PHRASES);
    for (let count = getRandomInteger(1, 3); count > 0; count--) {
      words[getRandomInteger(0, words.length - 1)] = pickItem(phrases);
    }
  }
  const blocks = [];
  while (words.length) {
    blocks.push(createBlock(words.splice(0, getRandomInteger(20, 90))));
  }
  return blocks.join('');
}

function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol =>
    pickItem(symbol === 'x' ? '0123456789abcdef' : '89ab'),
  );
}

function createTimestamp(index, entryCount) {
  const ms =
    START_MS + ((index + getRandom()) / entryCount) * (END_MS - START_MS);
  const offset = getRandom() < 0.9 ? UTC_OFFSETS[0] : pickItem(UTC_OFFSETS);
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
  return new Date(ms + offsetMs).toISOString().replace('Z', offset);
}

function createEntry({ index, entryCount, sampleWord, sampleTag }) {
  return {
    id: createUuid(),
    title: capitalizeText(
      createArray(getRandomInteger(2, 7), sampleWord).join(' '),
    ),
    body: createBody(sampleWord),
    mood: getRandom() < 0.2 ? null : getRandomInteger(1, 5),
    tags: [...new Set(createArray(getRandomInteger(0, 4), sampleTag))],
    favorite: getRandom() < 0.08,
    createdAt: createTimestamp(index, entryCount),
    photoCount: getRandom() < 0.75 ? 0 : 1 + Math.floor(getRandom() ** 3 * 10),
  };
}

/** Returns ten years of entries, oldest first, the same for the same seed. */
export function generateCorpus({ entryCount, seed = 1 }) {
  randomState = seed;
  const sampleWord = createZipfSampler(createVocabulary());
  const sampleTag = createZipfSampler(TAGS);
  return createArray(entryCount, (_, index) =>
    createEntry({ index, entryCount, sampleWord, sampleTag }),
  );
}
