import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import Row from './Row';

const BenefitList = ({ benefits }) => (
  <Card>
    {benefits.map(({ icon, color, text }) => (
      <Row key={icon} gap={12}>
        <IconTile icon={icon} color={color} size={38} />
        <AppText>{text}</AppText>
      </Row>
    ))}
  </Card>
);

export default BenefitList;
