import tokens from './tokens.json';

export const TAG_COLORS = tokens.colors.tags;

/** Font families by PostScript name, for styles that cannot use classes. */
export const FONTS = {
  regular: 'RedditSans-Regular',
  italic: 'RedditSans-Italic',
  medium: 'RedditSans-Medium',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
  boldItalic: 'RedditSans-BoldItalic',
};

export const APPEARANCE_SETTING = { key: 'appearance', defaultValue: 'system' };

// Colors drawn over photos and the island, alike in both schemes.
const FIXED_COLORS = {
  white: tokens.colors.light.surface,
  scrim: tokens.colors.dark.background,
};

const DARK_OUTLINE = { borderWidth: 1, borderColor: tokens.colors.dark.border };

export const THEMES = {
  light: {
    isDark: false,
    colors: { ...tokens.colors.light, ...FIXED_COLORS },
    elevation: {
      card: { boxShadow: '0 2px 10px rgba(22, 36, 31, 0.06)' },
      floating: { boxShadow: '0 8px 24px rgba(22, 36, 31, 0.14)' },
    },
  },
  dark: {
    isDark: true,
    colors: { ...tokens.colors.dark, ...FIXED_COLORS },
    elevation: {
      card: DARK_OUTLINE,
      floating: { ...DARK_OUTLINE, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.4)' },
    },
  },
};
