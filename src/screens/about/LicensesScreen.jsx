import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import about from '../../constants/about.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openLibrary, setOpenLibrary] = useState(null);

  return (
    <Screen>
      <ScreenHeader title={t('about.licenses')} />
      <ScreenScrollView>
        <AppText color="textSecondary">{t('about.licensesIntro')}</AppText>
        <ListGroup dividerInset={16}>
          {about.libraries.map(library => (
            <ListRow
              key={library.name}
              title={library.name}
              subtitle={library.license}
              onPress={() => setOpenLibrary(library)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <BottomSheet
        isVisible={openLibrary !== null}
        title={openLibrary?.name}
        onClose={() => setOpenLibrary(null)}
      >
        <AppText variant="label" weight="regular" color="textSecondary">
          {openLibrary?.text ??
            t('about.licenseName', { license: openLibrary?.license })}
        </AppText>
      </BottomSheet>
    </Screen>
  );
}
