@font-face {
  font-family: 'RedditSans-Regular';
  src: url('../../assets/fonts/RedditSans-Regular.ttf');
}
@font-face {
  font-family: 'RedditSans-Italic';
  src: url('../../assets/fonts/RedditSans-Italic.ttf');
}
@font-face {
  font-family: 'RedditSans-Medium';
  src: url('../../assets/fonts/RedditSans-Medium.ttf');
}
@font-face {
  font-family: 'RedditSans-SemiBold';
  src: url('../../assets/fonts/RedditSans-SemiBold.ttf');
}
@font-face {
  font-family: 'RedditSans-Bold';
  src: url('../../assets/fonts/RedditSans-Bold.ttf');
}
@font-face {
  font-family: 'RedditSans-BoldItalic';
  src: url('../../assets/fonts/RedditSans-BoldItalic.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars nor a focus ring around text inputs. */
* {
  scrollbar-width: none;
}
input,
textarea,
[contenteditable] {
  outline: none;
}

/* Yoga's defaults: text and icons shrink only when their style says so, and
   then a long word wraps. */
:where([dir='auto'], svg) {
  min-width: 0;
  flex-shrink: 0;
}

/* On a phone a covered screen keeps its layout. The browser's navigator removes
   it, so lists would measure their rows as empty and lose their position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
