import { Children } from 'react';
import { View } from 'react-native';

/** Lays `children` out in equal columns. */
export function TileGrid({ columnCount, gap = 8, children, ...viewProps }) {
  return (
    <View
      className="flex-row flex-wrap"
      style={{ margin: -gap / 2 }}
      {...viewProps}
    >
      {Children.toArray(children).map(tile => (
        <View
          key={tile.key}
          style={{
            width: `${Math.floor(10_000 / columnCount) / 100}%`,
            padding: gap / 2,
          }}
        >
          {tile}
        </View>
      ))}
    </View>
  );
}
