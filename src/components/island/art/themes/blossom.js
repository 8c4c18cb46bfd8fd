import Background from '../../../../../assets/art/island/blossom/background.svg';
import Clouds from '../../../../../assets/art/island/blossom/clouds.svg';
import Foam from '../../../../../assets/art/island/blossom/foam.svg';
import Land from '../../../../../assets/art/island/blossom/land.svg';
import Waves from '../../../../../assets/art/island/blossom/waves.svg';

export const BLOSSOM_ART = { Background, Clouds, Foam, Land, Waves };
