import Activity from 'lucide-react-native/icons/activity';
import Bed from 'lucide-react-native/icons/bed';
import Brain from 'lucide-react-native/icons/brain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wind from 'lucide-react-native/icons/wind';
import type { CareType, Trigger } from '@/constants/vocabulary';
import type { IconSource } from './icon';

export const CHECK_IN_ICON = Sun;
export const FLARE_ICON = Waves;

export const CARE_TYPE_ICONS: Record<CareType, IconSource> = {
  compression: Layers,
  movement: Footprints,
  elevation: Bed,
  physio: Dumbbell,
  mld: HandHeart,
  pump: Wind,
  water_exercise: WavesLadder,
  appointment: Stethoscope,
  note: NotebookPen,
};

export const TRIGGER_ICONS: Record<Trigger, IconSource> = {
  heat: ThermometerSun,
  standing: PersonStanding,
  travel: Plane,
  sleep: Moon,
  stress: Brain,
  cycle: Repeat,
  activity: Activity,
  other: Plus,
};
