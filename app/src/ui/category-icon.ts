import { isDefaultCategory, type CategoryKey, type DefaultCategory } from '@set-defteri/domain/categories';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Phone from 'lucide-react-native/icons/phone';
import Shapes from 'lucide-react-native/icons/shapes';
import Shirt from 'lucide-react-native/icons/shirt';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Glyph } from './icon';

const ICONS: Record<DefaultCategory, Glyph> = {
  meals: Utensils,
  transport: Truck,
  taxi: CarTaxiFront,
  communication: Phone,
  office: Paperclip,
  accommodation: BedDouble,
  venue: MapPin,
  art_equipment: Palette,
  costume: Shirt,
  other: Shapes,
};

export const categoryIcon = (key: CategoryKey): Glyph => (isDefaultCategory(key) ? ICONS[key] : Tag);
