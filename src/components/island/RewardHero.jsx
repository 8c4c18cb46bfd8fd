import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useWindowDimensions, View } from 'react-native';
import { FULLY_GROWN_COLOR } from '../../constants/garden';
import { Icon } from '../Icon';
import { PlantPortrait } from './PlantPortrait';

const MAX_SIZE = 208;

// Positions are percentages of the portrait's size.
const DECORATIONS = [
  {
    icon: faStar,
    size: 20,
    color: FULLY_GROWN_COLOR,
    left: '-11%',
    top: '18%',
    rotate: '-14deg',
  },
  {
    icon: faLeaf,
    size: 20,
    color: 'primary',
    left: '96%',
    top: '7%',
    rotate: '-24deg',
  },
  {
    icon: faLeaf,
    size: 17,
    color: 'primary',
    left: '-13%',
    top: '67%',
    rotate: '18deg',
  },
  {
    icon: faStar,
    size: 15,
    color: FULLY_GROWN_COLOR,
    left: '106%',
    top: '61%',
    rotate: '12deg',
  },
];

export function RewardHero({ plant }) {
  const { height } = useWindowDimensions();

  return (
    <View aria-hidden className="self-center">
      <PlantPortrait plant={plant} size={Math.min(MAX_SIZE, height * 0.25)} />
      {DECORATIONS.map(({ left, top, rotate, ...iconProps }) => (
        <View
          key={left}
          className="absolute"
          style={{ left, top, transform: [{ rotate }] }}
        >
          <Icon {...iconProps} />
        </View>
      ))}
    </View>
  );
}
