import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

/**
 * A menu. Each action is ListRow's props, with a `key` if titles can repeat.
 * Choosing one closes the sheet.
 */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ key, onPress, ...rowProps }) => (
          <ListRow
            key={key ?? rowProps.title}
            trailing={null}
            {...rowProps}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
