import { useServices } from '../../context/ServicesContext';
import { useServiceValue } from '../useServiceValue';

/** The island's name ('' until set), the chosen theme, and their setters. */
export function useIsland() {
  const { island } = useServices();
  return {
    name: useServiceValue(island.getName),
    selectedTheme: useServiceValue(island.getSelectedTheme),
    setName: island.setName,
    selectTheme: island.selectTheme,
  };
}
