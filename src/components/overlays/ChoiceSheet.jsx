import { View } from 'react-native';
import { SelectionMark } from '../SelectionMark';
import { ActionSheet } from './ActionSheet';

/** Chooses one of `values`. */
export function ChoiceSheet({
  values,
  value,
  getLabel,
  onChange,
  ...sheetProps
}) {
  const actions = values.map(option => ({
    key: String(option),
    title: getLabel(option),
    role: 'radio',
    'aria-checked': option === value,
    leading: (
      <View className="w-8">
        <SelectionMark isSelected={option === value} />
      </View>
    ),
    onPress: () => onChange(option),
  }));

  return <ActionSheet actions={actions} {...sheetProps} />;
}
