/** The first theme is the default. `textColor` and `barStyle` suit its sky. */
export const ISLAND_THEMES = [
  {
    id: 'lagoon',
    isPro: false,
    skyColors: ['#6FC3E8', '#A5E0F0', '#CDF0F0', '#FFF6DC'],
    skyLocations: [0, 0.55, 0.82, 1],
    seaColors: ['#9FE0DE', '#45BAC8', '#2A9DB5', '#1A7396'],
    textColor: '#12404A',
    accentColor: '#23684F',
    barStyle: 'dark-content',
  },
  {
    id: 'sunset',
    isPro: false,
    skyColors: ['#473D86', '#A9558F', '#FF9F7A', '#FFD994'],
    skyLocations: [0, 0.6, 0.84, 1],
    seaColors: ['#FDBF92', '#DE8A94', '#8C68A2', '#454583'],
    textColor: '#FFFFFF',
    accentColor: '#C4523F',
    barStyle: 'light-content',
  },
  {
    id: 'blossom',
    isPro: true,
    skyColors: ['#B9CDF2', '#EBD9F0', '#FFE9E4'],
    skyLocations: [0, 0.6, 1],
    seaColors: ['#D5E6EE', '#92CBDC', '#6CAED2', '#5585BD'],
    textColor: '#4A3358',
    accentColor: '#B8466F',
    barStyle: 'dark-content',
  },
  {
    id: 'autumn',
    isPro: true,
    skyColors: ['#8DBDC8', '#DDE0CC', '#FFD7A0'],
    skyLocations: [0, 0.6, 1],
    seaColors: ['#BFD8C6', '#5FA8AA', '#3E858F', '#275B72'],
    textColor: '#43301F',
    accentColor: '#B04E1E',
    barStyle: 'dark-content',
  },
  {
    id: 'moonlight',
    isPro: true,
    skyColors: ['#0D1438', '#1F2F68', '#4C62A0'],
    skyLocations: [0, 0.6, 1],
    seaColors: ['#3F5C9A', '#23427C', '#162E60', '#0B173A'],
    textColor: '#F3F1FF',
    accentColor: '#4A5CB5',
    barStyle: 'light-content',
  },
  {
    id: 'aurora',
    isPro: true,
    skyColors: ['#0A1430', '#12264F', '#1B506C'],
    skyLocations: [0, 0.6, 1],
    seaColors: ['#2A788A', '#1A5674', '#123A5C', '#0A1D3A'],
    textColor: '#EFFFFA',
    accentColor: '#1B7A78',
    barStyle: 'light-content',
  },
];

export const ISLAND_THEME_SETTING = {
  key: 'islandThemeId',
  defaultValue: ISLAND_THEMES[0].id,
  isSynced: true,
};

export const ISLAND_NAME_SETTING = {
  key: 'islandName',
  defaultValue: '',
  isSynced: true,
};

export const MAX_ISLAND_NAME_LENGTH = 30;
export const MAX_CAPTION_LENGTH = 120;
