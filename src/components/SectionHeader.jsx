import { View } from 'react-native';
import { AppText } from './AppText';

/** A heading with a muted `detail`, or `children` as its action. */
export function SectionHeader({ title, detail, className = '', children }) {
  return (
    <View
      className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 ${className}`}
    >
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
