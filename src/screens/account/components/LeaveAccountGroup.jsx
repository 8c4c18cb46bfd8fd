import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useLeaveAccount } from '../../../hooks/account/useLeaveAccount';
import { RowSpinner } from './RowSpinner';

const ROWS = [
  { action: 'signOut', icon: faRightFromBracket, tone: 'primary' },
  { action: 'deleteAccount', icon: faTrashCan, tone: 'danger' },
];

export function LeaveAccountGroup() {
  const { t } = useTranslation();
  const { leave, runningAction, photoProgress } = useLeaveAccount();

  return (
    <ListGroup>
      {ROWS.map(({ action, icon, tone }) => {
        const isRunning = action === runningAction;
        return (
          <ListRow
            key={action}
            icon={icon}
            tone={tone}
            title={t(`account.${action}.label`)}
            subtitle={
              isRunning &&
              photoProgress?.totalCount > 0 &&
              t('account.downloadingPhotos', photoProgress)
            }
            trailing={isRunning ? <RowSpinner /> : null}
            disabled={runningAction !== null}
            aria-busy={isRunning}
            onPress={() => leave(action)}
          />
        );
      })}
    </ListGroup>
  );
}
