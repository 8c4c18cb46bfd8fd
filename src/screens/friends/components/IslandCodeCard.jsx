import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../context/FeedbackContext';
import { usePlatform } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatIslandCode, toQrText } from '../../../domain/letters/islandCode';
import { useReplaceIslandCode } from '../../../hooks/letters/useFriends';

const QR_SIZE = 148;

export function IslandCodeCard({ islandCode }) {
  const { t } = useTranslation();
  const { clipboard, share } = usePlatform();
  const { colors, isDark } = useTheme();
  const showToast = useToast();
  const replaceCode = useReplaceIslandCode();
  const code = formatIslandCode(islandCode);
  const sharing = useMutation({
    mutationFn: () => share.shareText(t('friends.shareMessage', { code })),
  });

  function copyCode() {
    clipboard.setText(code);
    showToast({ message: t('friends.copied') });
  }

  return (
    <Card className={`items-center px-4 pb-4 ${isDark ? 'pt-4' : 'pt-2'}`}>
      {/* Scanners need dark on light, with a margin, in both color schemes. */}
      <View
        role="img"
        aria-label={t('friends.qrCode')}
        className="rounded-input bg-white p-3"
      >
        <QRCode
          value={toQrText(islandCode)}
          size={QR_SIZE}
          color={colors.scrim}
          backgroundColor={colors.white}
        />
      </View>
      <AppText
        variant="caption"
        weight="regular"
        color="textMuted"
        className={isDark ? 'mt-3' : 'mt-0.5'}
      >
        {t('friends.yourCode')}
      </AppText>
      <AppText
        selectable
        variant="display"
        maxFontSizeMultiplier={1.4}
        className="tracking-[2px]"
      >
        {code}
      </AppText>
      <View className="mt-3 flex-row gap-2 self-stretch">
        <Button
          label={t('friends.copy')}
          icon={faCopy}
          variant="tonal"
          size="medium"
          className="flex-1"
          onPress={copyCode}
        />
        <Button
          label={t('common.share')}
          icon={faArrowUpFromBracket}
          variant="tonal"
          size="medium"
          className="flex-1"
          onPress={() => sharing.mutate()}
        />
      </View>
      <IconButton
        icon={faArrowsRotate}
        iconSize={16}
        color="textMuted"
        label={t('friends.replace.label')}
        className="absolute right-0.5 top-0.5"
        onPress={() => replaceCode()}
      />
    </Card>
  );
}
