import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { PhotoImage } from './PhotoImage';

/** The collection's cover photo, or a seascape in its color. */
export function CollectionCover({ collection, className = '', style }) {
  const { colors } = useTheme();

  if (collection.coverPhoto) {
    return (
      <PhotoImage
        photo={collection.coverPhoto}
        className={className}
        style={style}
      />
    );
  }
  return (
    <View
      className={`overflow-hidden ${className}`}
      style={[{ backgroundColor: collection.color }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 100"
        preserveAspectRatio="xMidYMid slice"
      >
        <Circle
          cx={104}
          cy={50}
          r={34}
          fill={colors.white}
          fillOpacity={0.16}
        />
        <Circle
          cx={104}
          cy={50}
          r={17}
          fill={colors.white}
          fillOpacity={0.45}
        />
        <Path
          d="M0 62q20-9 40 0t40 0t40 0t40 0v38H0z"
          fill={collection.color}
        />
        <Path
          d="M0 62q20-9 40 0t40 0t40 0t40 0v38H0z"
          fill={colors.white}
          fillOpacity={0.28}
        />
        <Path
          d="M0 74q20 9 40 0t40 0t40 0t40 0v26H0z"
          fill={collection.color}
        />
        <Path
          d="M0 88q20-9 40 0t40 0t40 0t40 0v12H0z"
          fill={colors.scrim}
          fillOpacity={0.16}
        />
      </Svg>
    </View>
  );
}
