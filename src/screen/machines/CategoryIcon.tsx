import {Disc, Icon, type IconName} from '../../components';
import type {MachineCategory} from '../../domain/machines/machine';

const ICONS: Record<MachineCategory, IconName> = {
  strength: 'dumbbell',
  cardio: 'heart-pulse',
};

interface CategoryIconProps {
  category: MachineCategory;
}

const CategoryIcon = ({category}: CategoryIconProps) => (
  <Disc>
    <Icon name={ICONS[category]} tone="primary" size={20} />
  </Disc>
);

export default CategoryIcon;
