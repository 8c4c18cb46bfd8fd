import { useRef, useState } from 'react';

/** Connects the one formatting toolbar to the section that was focused last. */
export function useSectionInputs() {
  const inputsRef = useRef([]);
  const [activeIndex, setActiveIndex] = useState(0);
  const [formatsByIndex, setFormatsByIndex] = useState({});

  return {
    formats: formatsByIndex[activeIndex],
    focusFirstSection: () => inputsRef.current[0].focus(),

    runCommand(command) {
      const input = inputsRef.current[activeIndex];
      input.focus();
      input[command]();
    },

    getInputProps: index => ({
      ref(input) {
        inputsRef.current[index] = input;
      },
      onFocus: () => setActiveIndex(index),
      onChangeFormats: formats =>
        setFormatsByIndex(previous => ({ ...previous, [index]: formats })),
    }),

    // Keyboard.dismiss() blurs only React Native's own text inputs.
    blurSections: () => inputsRef.current.forEach(input => input?.blur()),
  };
}
