/** Names and prompts are under `templates.<id>`. A blank page has no template. */
export const TEMPLATES = [
  { id: 'dailyCheckIn', isPro: false },
  { id: 'gratitude', isPro: false },
  { id: 'morningPages', isPro: false },
  { id: 'weeklyReview', isPro: true },
  { id: 'travelLog', isPro: true },
  { id: 'dreamDiary', isPro: true },
  { id: 'hardDay', isPro: true },
  { id: 'decision', isPro: true },
  { id: 'letterToSelf', isPro: true },
  { id: 'readingNotes', isPro: true },
];
