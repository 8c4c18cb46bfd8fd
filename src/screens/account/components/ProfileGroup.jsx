import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PromptSheet } from '../../../components/overlays/PromptSheet';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../constants/account';
import { useServices } from '../../../context/ServicesContext';
import { formatByteCount } from '../../../domain/account/formatAccountValues';
import { usePlanLabel } from '../../../hooks/account/usePlanLabel';
import { useIsPro } from '../../../hooks/useIsPro';

export function ProfileGroup({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setDisplayName } = useServices().account;
  const isPro = useIsPro();
  const planLabel = usePlanLabel();
  const [isRenaming, setIsRenaming] = useState(false);
  const { usedBytes, quotaBytes } = account.storage;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={faUser}
          title={t('account.displayName')}
          subtitle={t('account.displayNameHint')}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon={faCrown}
          tone="pro"
          title={t('account.plan')}
          value={planLabel}
          onPress={() => navigation.navigate('Paywall')}
        />
        {(isPro || usedBytes > 0) && (
          <ListRow
            icon={faImage}
            tone="info"
            title={t('account.storage')}
            subtitle={t('account.storageUse', {
              used: formatByteCount(usedBytes),
              quota: formatByteCount(quotaBytes),
            })}
          />
        )}
      </ListGroup>
      <PromptSheet
        isVisible={isRenaming}
        title={t('account.displayName')}
        label={t('account.displayNameLabel')}
        initialValue={account.displayName}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        onSubmit={setDisplayName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
