import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useShareExport } from '../../hooks/export/useExportRun';
import { useBottomInset } from '../../hooks/useBottomInset';
import { PdfPager } from './components/PdfPager';

export function PdfPreviewScreen({ route }) {
  const { t } = useTranslation();
  const { result } = route.params;
  const { volumePaths } = result;
  const { mutate: share } = useShareExport();
  const bottomInset = useBottomInset();
  const [path, setPath] = useState(volumePaths[0]);
  const [isChoosingVolume, setIsChoosingVolume] = useState(false);
  const hasVolumes = volumePaths.length > 1;
  const getVolumeLabel = volumePath =>
    t('export.volume', { number: volumePaths.indexOf(volumePath) + 1 });

  return (
    <Screen>
      <ScreenHeader
        title={hasVolumes ? getVolumeLabel(path) : t('export.preview.title')}
      >
        {hasVolumes && (
          <IconButton
            icon={faLayerGroup}
            label={t('export.preview.chooseVolume')}
            onPress={() => setIsChoosingVolume(true)}
          />
        )}
      </ScreenHeader>
      <PdfPager key={path} path={path} />
      <View className="px-5" style={{ paddingBottom: bottomInset }}>
        <Button
          icon={faArrowUpFromBracket}
          label={
            hasVolumes
              ? t('export.preview.shareVolumes', { count: volumePaths.length })
              : t('export.preview.share')
          }
          onPress={() => share(result)}
        />
      </View>
      <ChoiceSheet
        isVisible={isChoosingVolume}
        title={t('export.preview.chooseVolume')}
        values={volumePaths}
        value={path}
        getLabel={getVolumeLabel}
        onChange={setPath}
        onClose={() => setIsChoosingVolume(false)}
      />
    </Screen>
  );
}
