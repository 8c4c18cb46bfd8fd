import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

export function StatTile({ icon, tone, value, caption }) {
  const isNarrow = useIsNarrowScreen();

  return (
    <Card accessible className="flex-1 flex-row items-center gap-2.5 p-3.5">
      {!isNarrow && <IconTile icon={icon} tone={tone} size={40} />}
      <View className="shrink">
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}
