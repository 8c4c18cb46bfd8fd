import Background from '../../../../../assets/art/island/moonlight/background.svg';
import Clouds from '../../../../../assets/art/island/moonlight/clouds.svg';
import Foam from '../../../../../assets/art/island/moonlight/foam.svg';
import Land from '../../../../../assets/art/island/moonlight/land.svg';
import Waves from '../../../../../assets/art/island/moonlight/waves.svg';

export const MOONLIGHT_ART = { Background, Clouds, Foam, Land, Waves };
