import CastAvatar from '../../src/ui/artwork/CastAvatar';
import Mascot from '../../src/ui/Mascot';

/** A profile without a picture shows the mascot. */
const ProfileAvatar = ({ castName, expression, size }) =>
  castName ? (
    <CastAvatar name={castName} expression={expression} size={size} />
  ) : (
    <Mascot size={size} hasDisc />
  );

export default ProfileAvatar;
