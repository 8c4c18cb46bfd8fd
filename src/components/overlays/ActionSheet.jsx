import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

/** A menu. Each action is ListRow's props; choosing one closes the sheet. */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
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
