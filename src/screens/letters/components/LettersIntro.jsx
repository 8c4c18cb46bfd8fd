import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SHOWCASE_PLANTS } from '../../../constants/garden';
import { usePlatform } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useAccount } from '../../../hooks/account/useAccount';
import { DateStamp } from '../../postcard/components/DateStamp';
import { IslandBanner } from './IslandBanner';

const BENEFIT_ICONS = { write: faPen, postcard: faImage, private: faLock };

/** What guests and free users see in place of the mailboxes. */
export function LettersIntro() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { clock } = usePlatform();
  const isGuest = useAccount().state === 'signedOut';

  return (
    <ScreenScrollView
      footer={
        <>
          <Button
            label={t('letters.intro.action')}
            icon={faCrown}
            onPress={() => navigation.navigate('Paywall')}
          />
          {isGuest && (
            <Button
              label={t('letters.intro.signIn')}
              variant="text"
              size="medium"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }
    >
      <View className="grow justify-center gap-5">
        <Card
          aria-hidden
          className="mx-2 mb-2 p-2"
          style={{ transform: [{ rotate: '-2deg' }] }}
        >
          <IslandBanner themeId="blossom" plants={SHOWCASE_PLANTS} />
          <View className="absolute -bottom-5 right-4 rounded-pill bg-surface">
            <DateStamp date={clock.now()} size={68} color={colors.primary} />
          </View>
        </Card>
        <View className="gap-1.5">
          <AppText role="heading" variant="title" className="text-center">
            {t('letters.intro.title')}
          </AppText>
          <AppText color="textSecondary" className="text-center">
            {t('letters.intro.message')}
          </AppText>
        </View>
        <Card className="gap-3 p-4">
          {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
            <View key={name} className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <AppText className="flex-1">{t(`letters.intro.${name}`)}</AppText>
            </View>
          ))}
        </Card>
      </View>
    </ScreenScrollView>
  );
}
