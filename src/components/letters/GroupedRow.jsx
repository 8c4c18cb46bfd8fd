import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** One row of a virtualised list that looks like a ListGroup with avatars. */
export function GroupedRow({ index, rowCount, children }) {
  const { isDark } = useTheme();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  const cornerClass = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  const outlineClass = `border-x border-border ${isFirst ? 'border-t' : ''} ${isLast ? 'border-b' : ''}`;

  return (
    <View className={`bg-surface ${cornerClass} ${isDark ? outlineClass : ''}`}>
      {!isFirst && <View className="ml-[72px] mr-4 h-px bg-border" />}
      {children}
    </View>
  );
}
