import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Touchable } from '../../components/Touchable';
import { TEMPLATES } from '../../constants/templates';
import { useIsPro } from '../../hooks/useIsPro';
import { TemplateCard } from './components/TemplateCard';

/** `date` ('YYYY-MM-DD') is the new entry's day; the default is today. */
export function TemplateChooserSheet({ isVisible, onClose, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();

  function openEditor(templateId) {
    onClose();
    navigation.navigate('EntryEditor', { templateId, date });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('templateChooser.title')}
    >
      <Touchable
        className="min-h-[72px] flex-row items-center gap-3 rounded-card bg-primary px-4 py-3"
        onPress={() => openEditor()}
      >
        <View className="h-10 w-10 items-center justify-center rounded-thumbnail bg-on-primary/15">
          <Icon icon={faPen} color="onPrimary" />
        </View>
        <View className="flex-1">
          <AppText variant="heading" color="onPrimary">
            {t('templateChooser.blank')}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {t('templateChooser.blankDescription')}
          </AppText>
        </View>
        <Icon icon={faArrowRight} color="onPrimary" />
      </Touchable>
      <AppText variant="label" color="textMuted" className="mt-2">
        {t('templateChooser.templates')}
      </AppText>
      <View className="flex-row flex-wrap gap-3">
        {TEMPLATES.map(template => {
          const isLocked = template.isPro && !isPro;
          return (
            <TemplateCard
              key={template.id}
              templateId={template.id}
              isLocked={isLocked}
              // The sheet stays open beneath the Paywall, for after a purchase.
              onPress={() =>
                isLocked
                  ? navigation.navigate('Paywall')
                  : openEditor(template.id)
              }
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}
