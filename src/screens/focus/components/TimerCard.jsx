import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { FeaturedPlant } from '../../../components/island/FeaturedPlant';

const MIN_WINDOW_HEIGHT_FOR_PLANT = 700;
const PLANT_SHARE_OF_HEIGHT = 0.16;

/** The Focus tab's main card. A short screen leaves out the plant. */
export function TimerCard({ children }) {
  const { height } = useWindowDimensions();

  return (
    <Card className="grow items-center justify-center px-4 py-3.5">
      {height >= MIN_WINDOW_HEIGHT_FOR_PLANT && (
        <FeaturedPlant size={Math.round(height * PLANT_SHARE_OF_HEIGHT)} />
      )}
      {children}
    </Card>
  );
}
