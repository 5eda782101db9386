import {Icon, Row, Rows, type IconName} from '../../components';
import type {Tone} from '../../utils/palette';

interface Link {
  title: string;
  caption?: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

interface LinkRowsProps {
  links: Link[];
}

const LinkRows = ({links}: LinkRowsProps) => (
  <Rows
    items={links.map(link => ({id: link.title, link}))}
    renderItem={({link: {icon, tone = 'primary', ...row}}) => (
      <Row {...row} leading={<Icon name={icon} tone={tone} />} />
    )}
  />
);

export default LinkRows;
