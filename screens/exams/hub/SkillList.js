import { getRowTint } from '../../../src/ui/colors';
import RowGroup from '../../../src/ui/RowGroup';
import SkillRow from './SkillRow';

/** `rows` come from listSkillRows. */
const SkillList = ({ exam, rows }) => (
  <RowGroup>
    {rows.map((row, index) => (
      <SkillRow key={row.skill} exam={exam} row={row} tint={getRowTint(index)} />
    ))}
  </RowGroup>
);

export default SkillList;
