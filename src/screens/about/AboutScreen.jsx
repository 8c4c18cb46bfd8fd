import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppIcon from '../../../assets/art/brand/app-icon.svg';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import about from '../../constants/about.json';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <View className="items-center py-6">
          <View className="overflow-hidden rounded-card">
            <AppIcon width={88} height={88} />
          </View>
          <AppText role="heading" variant="display" className="mt-4">
            {t('about.appName')}
          </AppText>
          <AppText color="textMuted">
            {t('about.version', { version: about.version })}
          </AppText>
          <AppText
            color="textSecondary"
            className="mt-3 max-w-[280px] text-center"
          >
            {t('about.tagline')}
          </AppText>
        </View>
        <ListGroup>
          <ListRow
            icon={faShieldHalved}
            title={t('privacyPolicy.title')}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
          <ListRow
            icon={faFileLines}
            title={t('terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon={faScaleBalanced}
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
