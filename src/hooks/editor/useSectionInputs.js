import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../context/ServicesContext';

/** Connects the one formatting toolbar to the section that was focused last. */
export function useSectionInputs() {
  const navigation = useNavigation();
  const { appState } = usePlatform();
  const inputsRef = useRef([]);
  const focusedIndexesRef = useRef(new Set());
  const [activeIndex, setActiveIndex] = useState(0);
  const [formatsByIndex, setFormatsByIndex] = useState({});

  // Keyboard.dismiss() blurs only React Native's own text inputs.
  const dismissKeyboard = useCallback(() => {
    Keyboard.dismiss();
    inputsRef.current.forEach(input => input?.blur());
  }, []);

  // The keyboard would otherwise cover the prompt to leave, or the Lock Gate.
  useEffect(
    () => navigation.addListener('beforeRemove', dismissKeyboard),
    [dismissKeyboard, navigation],
  );
  useEffect(
    () =>
      appState.subscribe(state => {
        if (state === 'background') {
          dismissKeyboard();
        }
      }),
    [appState, dismissKeyboard],
  );

  return {
    dismissKeyboard,
    formats: formatsByIndex[activeIndex],
    focusFirstSection: () => inputsRef.current[0].focus(),

    runCommand(command) {
      const input = inputsRef.current[activeIndex];
      // On Android, focus() collapses the selection that the command formats.
      if (!focusedIndexesRef.current.has(activeIndex)) {
        input.focus();
      }
      input[command]();
    },

    getInputProps: index => ({
      ref(input) {
        inputsRef.current[index] = input;
      },
      onFocus() {
        focusedIndexesRef.current.add(index);
        setActiveIndex(index);
      },
      onBlur: () => focusedIndexesRef.current.delete(index),
      onChangeFormats: formats =>
        setFormatsByIndex(previous => ({ ...previous, [index]: formats })),
    }),
  };
}
