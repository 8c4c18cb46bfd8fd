import Background from '../../../../../assets/art/island/autumn/background.svg';
import Clouds from '../../../../../assets/art/island/autumn/clouds.svg';
import Foam from '../../../../../assets/art/island/autumn/foam.svg';
import Land from '../../../../../assets/art/island/autumn/land.svg';
import Waves from '../../../../../assets/art/island/autumn/waves.svg';

export const AUTUMN_ART = { Background, Clouds, Foam, Land, Waves };
