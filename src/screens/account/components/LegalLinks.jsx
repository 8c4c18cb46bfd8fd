import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';

const ROUTE_NAMES = ['Terms', 'PrivacyPolicy'];
const TEXT_PROPS = {
  variant: 'caption',
  weight: 'regular',
  color: 'textMuted',
  maxFontSizeMultiplier: 1.4,
};

/** One line of small print, ending in links to the terms and the policy. */
export function LegalLinks({ note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <AppText {...TEXT_PROPS}>{note}</AppText>
      {ROUTE_NAMES.map(routeName => (
        <Fragment key={routeName}>
          <AppText aria-hidden {...TEXT_PROPS}>
            ·
          </AppText>
          <Touchable
            role="link"
            hitSlop={{ top: 14, bottom: 14, left: 6, right: 6 }}
            onPress={() => navigation.navigate(routeName)}
          >
            <AppText {...TEXT_PROPS} className="underline">
              {t(`paywall.links.${routeName}`)}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}
