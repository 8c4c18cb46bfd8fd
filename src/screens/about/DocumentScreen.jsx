import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';

/** Shows the title, summary and sections under `route.params.textKey`. */
export function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(route.params.textKey, {
    returnObjects: true,
  });

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <AppText variant="title" className="mb-1">
          {summary}
        </AppText>
        {sections.map(({ heading, text }) => (
          <Card key={heading} className="gap-1 p-4">
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
