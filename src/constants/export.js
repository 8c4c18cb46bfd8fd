export const PHOTO_WARNING_COUNT = 500;

/** An A5 page, in points. */
export const PDF_PAGE = { width: 420, height: 595, margin: 44 };

/** Print colors; they do not follow the app's light or dark theme. */
export const PDF_PALETTES = {
  classic: {
    paper: '#FFFFFF',
    ink: '#22201C',
    muted: '#6B655A',
    accent: '#7A2E2A',
    rule: '#CFC8B8',
  },
  seaside: {
    paper: '#EAF5F9',
    ink: '#17323F',
    muted: '#4A6977',
    accent: '#17657F',
    rule: '#A9CFDD',
  },
  botanical: {
    paper: '#F6F3E7',
    ink: '#26301F',
    muted: '#5D6850',
    accent: '#2A6347',
    rule: '#C3CBAA',
  },
};

export const PDF_STYLE_IDS = Object.keys(PDF_PALETTES);
