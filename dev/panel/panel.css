@font-face {
  font-family: 'Reddit Sans';
  src: url('../../assets/fonts/RedditSans-Medium.ttf');
}

body {
  margin: 0;
  background: #e6e1d5;
  color: #16241f;
  font:
    14px/1.4 'Reddit Sans',
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  padding: 24px;
}
.device {
  --phone-height: clamp(568px, 100vh - 48px, 844px);
  display: flex;
  align-items: flex-start;
  gap: 24px;
}
iframe {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: 0;
  border-radius: 44px;
  background: #0e1a1f;
  box-shadow: 0 8px 24px rgb(22 36 31 / 20%);
}
aside {
  width: 320px;
  max-height: var(--phone-height);
  overflow-y: auto;
}
section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-bottom: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #fff;
}
h2,
section p {
  width: 100%;
  margin: 0;
  font-size: inherit;
}
h2 {
  color: #5f6d67;
}
button,
select {
  padding: 5px 12px;
  border: 0;
  border-radius: 999px;
  background: #e2f1e8;
  color: #23684f;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
label {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-right: 8px;
}
