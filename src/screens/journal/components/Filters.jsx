import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FilterBar } from './FilterBar';
import { MonthFilterSheet } from './MonthFilterSheet';
import { MoodFilterSheet } from './MoodFilterSheet';
import { TagFilterSheet } from './TagFilterSheet';

const SHEETS = {
  tag: TagFilterSheet,
  mood: MoodFilterSheet,
  month: MonthFilterSheet,
};

/** The filter chips and the sheets that they open. */
export function Filters({ resultCount, ...filterProps }) {
  const [openSheetName, setOpenSheetName] = useState(null);

  function openSheet(name) {
    Keyboard.dismiss();
    setOpenSheetName(name);
  }

  return (
    <>
      <FilterBar {...filterProps} onOpenSheet={openSheet} />
      {Object.entries(SHEETS).map(([name, Sheet]) => (
        <Sheet
          key={name}
          isVisible={openSheetName === name}
          resultCount={resultCount}
          onClose={() => setOpenSheetName(null)}
          {...filterProps}
        />
      ))}
    </>
  );
}
