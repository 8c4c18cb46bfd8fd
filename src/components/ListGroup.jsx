import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with dividers between them, under an optional title. */
export function ListGroup({ title, dividerInset = 60, className, children }) {
  return (
    <View className={className}>
      {title && (
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          className="mb-2 ml-1"
        >
          {title}
        </AppText>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View
                className="mr-4 h-px bg-border"
                style={{ marginLeft: dividerInset }}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
