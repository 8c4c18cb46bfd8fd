export function createClipboardStandIn() {
  let clipboardText = '';

  return {
    setText(text) {
      clipboardText = text;
    },

    getText: () => clipboardText,
  };
}
