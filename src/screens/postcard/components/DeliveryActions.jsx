import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { useToast } from '../../../context/FeedbackContext';
import { usePostcardDelivery } from '../../../hooks/island/usePostcards';
import { getErrorMessage } from '../../../localization/getErrorMessage';

const SAVE_AND_SHARE = [
  {
    destination: 'photoLibrary',
    labelKey: 'common.save',
    icon: faDownload,
    variant: 'tonal',
  },
  {
    destination: 'share',
    labelKey: 'common.share',
    icon: faArrowUpFromBracket,
  },
];
const ADD_TO_LETTER = [
  { destination: 'letter', labelKey: 'postcard.addToLetter', icon: faEnvelope },
];

/** Save and Share, or with `onAddToLetter` that alone, under the last failure. */
export function DeliveryActions({
  getPostcard,
  disabled = false,
  onAddToLetter,
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, error, isPending, variables } = usePostcardDelivery(
    getPostcard,
    (postcard, destination) => {
      if (destination === 'photoLibrary') {
        showToast({ message: t('postcard.savedToLibrary') });
      } else if (destination === 'letter') {
        onAddToLetter(postcard);
      }
    },
  );
  const isDenied = error?.code === 'photoSaveDenied';

  function deliverPostcard(destination) {
    if (!isPending) {
      Keyboard.dismiss();
      mutate(destination);
    }
  }

  return (
    <View className="gap-3">
      {isDenied && <PermissionBanner message={getErrorMessage(error)} />}
      {error && !isDenied && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={t('common.retry')}
          onAction={() => deliverPostcard(variables)}
        />
      )}
      <View className="flex-row gap-3">
        {(onAddToLetter ? ADD_TO_LETTER : SAVE_AND_SHARE).map(
          ({ destination, labelKey, ...buttonProps }) => (
            <Button
              key={destination}
              label={t(labelKey)}
              className="flex-1"
              disabled={disabled}
              isLoading={isPending && variables === destination}
              onPress={() => deliverPostcard(destination)}
              {...buttonProps}
            />
          ),
        )}
      </View>
    </View>
  );
}
