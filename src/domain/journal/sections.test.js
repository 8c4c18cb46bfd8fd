import { TEMPLATES } from '../../constants/templates';
import texts from '../../localization/en.json';
import { getBodyText } from './body';
import {
  joinSections,
  removeUnansweredPrompts,
  splitSections,
} from './sections';

const SECTIONS = [
  { prompt: 'Tea & <cake>?', html: '<h2>Yes</h2><p>Both</p>' },
  { prompt: 'Why?', html: '' },
];

test('splits a joined body into the same sections', () => {
  expect(splitSections(joinSections(SECTIONS))).toEqual(SECTIONS);
});

test.each(['', '<p>Free writing</p>'])(
  'treats %j as one section without a prompt',
  html => {
    expect(splitSections(html)).toEqual([{ prompt: null, html }]);
  },
);

test('removes the prompts that have no answer', () => {
  expect(
    splitSections(removeUnansweredPrompts(joinSections(SECTIONS))),
  ).toEqual([SECTIONS[0]]);
});

test.each(TEMPLATES)('the prompts of $id alone are no text', ({ id }) => {
  const { prompts } = texts.templates[id];
  const body = joinSections(
    prompts.map(prompt => ({ prompt, html: '<p></p>' })),
  );

  expect(splitSections(body).map(section => section.prompt)).toEqual(prompts);
  expect(getBodyText(body)).toBe('');
});
