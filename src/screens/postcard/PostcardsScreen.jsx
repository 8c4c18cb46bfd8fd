import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import EmptyIllustration from '../../../assets/art/illustrations/empty-letters.svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Touchable } from '../../components/Touchable';
import { useConfirm } from '../../context/FeedbackContext';
import { useTheme } from '../../context/ThemeContext';
import {
  useDeletePostcard,
  usePostcards,
} from '../../hooks/island/usePostcards';
import { useBottomInset } from '../../hooks/useBottomInset';
import { DeliveryActions } from './components/DeliveryActions';

const formatDate = postcard => format(postcard.createdAt, 'd MMMM yyyy');

function PostcardImage({ postcard, maxWidth }) {
  const { t } = useTranslation();
  const { elevation } = useTheme();

  return (
    <View
      className="w-full self-center rounded-tile bg-white"
      style={[
        elevation.card,
        { maxWidth, aspectRatio: postcard.width / postcard.height },
      ]}
    >
      <Image
        accessible
        aria-label={t('postcard.preview', { caption: postcard.caption })}
        source={{ uri: postcard.uri }}
        className="h-full w-full rounded-tile"
      />
    </View>
  );
}

function PostcardSheet({ postcard, onClose }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const confirm = useConfirm();
  const deletion = useDeletePostcard();

  async function deletePostcard() {
    const isConfirmed = await confirm({
      title: t('postcard.deleteTitle'),
      message: t('postcard.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(postcard.id, { onSuccess: onClose });
    }
  }

  return (
    <BottomSheet
      isVisible={postcard !== null}
      title={postcard && formatDate(postcard)}
      onClose={onClose}
      footer={
        <>
          <DeliveryActions getPostcard={() => postcard} />
          <Button
            label={t('postcard.delete')}
            icon={faTrash}
            variant="text"
            size="medium"
            onPress={deletePostcard}
          />
        </>
      }
    >
      {postcard && (
        <PostcardImage postcard={postcard} maxWidth={height * 0.42} />
      )}
    </BottomSheet>
  );
}

export function PostcardsScreen({ navigation }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { data: postcards, error, refetch } = usePostcards();
  const [openPostcard, setOpenPostcard] = useState(null);

  return (
    <Screen>
      <ScreenHeader title={t('postcard.listTitle')} />
      {error && <ErrorState error={error} onRetry={refetch} />}
      {postcards?.length === 0 && (
        <ScreenScrollView>
          <EmptyState
            Illustration={EmptyIllustration}
            title={t('postcard.emptyTitle')}
            message={t('postcard.emptyMessage')}
          >
            <Button
              label={t('postcard.make')}
              icon={faCamera}
              onPress={() => navigation.popTo('Postcard')}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
      {postcards?.length > 0 && (
        <FlashList
          data={postcards}
          numColumns={2}
          keyExtractor={postcard => postcard.id}
          contentContainerStyle={{
            paddingHorizontal: 14,
            paddingBottom: bottomInset + 16,
          }}
          renderItem={({ item: postcard }) => (
            <Touchable
              className="gap-2 px-1.5 py-2"
              onPress={() => setOpenPostcard(postcard)}
            >
              <PostcardImage postcard={postcard} />
              <AppText
                variant="caption"
                color="textMuted"
                className="text-center"
              >
                {formatDate(postcard)}
              </AppText>
            </Touchable>
          )}
        />
      )}
      <PostcardSheet
        postcard={openPostcard}
        onClose={() => setOpenPostcard(null)}
      />
    </Screen>
  );
}
